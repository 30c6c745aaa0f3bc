import {normalizeText} from '../text/normalizeText';

/** Seoul, the marketplaces' 050X relay numbers, then mobile, regional and internet prefixes. */
const NUMBER_WITHOUT_TRUNK_PREFIX =
  /^(2|50\d|1[016-9]|[3-6][1-5]|[78]0)(\d{3,4})(\d{4})$/;
const SERVICE_NUMBER = /^(1[568]\d\d)(\d{4})$/;
/** Marketplaces mask digits with `*`. */
const DIGIT_SEQUENCE = /\+?(?:[\d*][ ().-]{0,3}){6,}[\d*]/;

/** Returns `null` unless `text` is exactly one Korean number. Its leading zero may be missing, as in a numeric cell. */
export function formatKoreanPhoneNumber(text: string): string | null {
  const digits = normalizeText(text)
    .replace(/\.0$/, '')
    .replace(/[ ().'‐-―-]/g, '');
  const serviceMatch = SERVICE_NUMBER.exec(digits);
  if (serviceMatch) {
    return serviceMatch.slice(1).join('-');
  }
  const match = NUMBER_WITHOUT_TRUNK_PREFIX.exec(
    digits.replace(/^(\+?82)?0?/, ''),
  );
  return match && `0${match.slice(1).join('-')}`;
}

/** Keeps other text as it is, such as a foreign number or one with an extension. */
export function normalizePhoneNumber(text: string): string {
  return formatKoreanPhoneNumber(text) ?? text;
}

/** Excel saves a long number as `1.01235E+09`, which loses digits. */
export function isScientificNotation(text: string): boolean {
  return /^\d([.,]\d+)?E\+?\d+$/i.test(text);
}

/** Returns the first number in `text` as digits to dial, or `null` if it has none. */
export function findDialableNumber(text: string): string | null {
  const match = isScientificNotation(text) ? null : DIGIT_SEQUENCE.exec(text);
  return match && match[0].replace(/[^\d*+]/g, '');
}
