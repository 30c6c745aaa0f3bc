import type {AddressParts} from './addressParts';
import {PROVINCES} from './provinces';

/** Teheran-ro, Sejong-daero, Hakdong-ro 67-gil, Yeoksam-dong */
const ROAD = String.raw`[a-z]+(?: \d+)?[- ]?(?:daero|ro|gil)(?: ?\d+[a-z]*[- ]?gil)?\b`;
const NEIGHBORHOOD = String.raw`[a-z]+(?: \d+)?-dong\b`;
const NUMBER = String.raw`\d{1,4}(?:-\d+)?(?![\w-])`;

const DISTRICT = /\b[a-z]+-gu\b/i;
const CITY = /\b[a-z]+-(?:si|gun)\b/i;

/** The official form puts the number first, and people also write it last. */
function findStreet(
  text: string,
  streetSource: string,
): Pick<AddressParts, 'street' | 'number'> | null {
  const numberFirst = new RegExp(
    `\\b(${NUMBER}),? (${streetSource})`,
    'i',
  ).exec(text);
  if (numberFirst) {
    return {street: numberFirst[2], number: numberFirst[1]};
  }
  const numberLast = new RegExp(`\\b(${streetSource}),? (${NUMBER})`, 'i').exec(
    text,
  );
  return numberLast && {street: numberLast[1], number: numberLast[2]};
}

/** Parses `110, Sejong-daero, Jung-gu, Seoul`. */
export function parseRomanizedAddress(normalizedAddress: string): AddressParts {
  const text = normalizedAddress.replace(/ (gu|si|gun|dong)\b/gi, '-$1');
  const words = text
    .toLowerCase()
    .replace(/-do\b/g, '')
    .split(/[ ,.()]+/);
  const province = PROVINCES.find(({romanizedName}) =>
    words.includes(romanizedName.toLowerCase()),
  );
  return {
    isRomanized: true,
    province: province ?? null,
    city: CITY.exec(text)?.[0] ?? null,
    district: DISTRICT.exec(text)?.[0] ?? null,
    town: null,
    street: null,
    number: null,
    ...(findStreet(text, ROAD) ?? findStreet(text, NEIGHBORHOOD)),
  };
}
