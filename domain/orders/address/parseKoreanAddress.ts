import type {AddressParts} from './addressParts';
import {PROVINCES} from './provinces';

// Only the compass districts have a one-syllable name, so 압구정로 starts with no district.
const DISTRICT = '(?:[중동서남북]|[가-힣]{2,4}?)구';
const CITY = '[가-힣]{2,3}[시군]';
const TOWN = '[가-힣]{1,4}[읍면]';
const ANY_PROVINCE = PROVINCES.map(({pattern}) => pattern).join('|');

/** 테헤란로, 4.19로, 봉곡로 24길, 중앙로 123번길 */
const ROAD = String.raw`[가-힣A-Z\d.·]+?(?:로|길|거리)(?: ?\d+ ?[가-힣]? ?길)?`;
/** 탄현동, 역삼1동, 성수동2가, 종로 3가, 성산리 */
const NEIGHBORHOOD = String.raw`[가-힣]+(?: ?\d가(?:\d?동)?|\d{0,2}[동리])`;
/** A number that names a floor, a unit, a branch road or a neighbourhood is not a building number. */
const OTHER_NUMBER_SUFFIX = String.raw`\d|층|[가-힣]?길|[호동가](?![가-힣])|가동|호점`;
/** A phone number starts with 0, and it can follow a name that ends like a 동, such as 홍길동. */
const NUMBER = String.raw`(?:지하|산)? ?[1-9]\d{0,4}(?:-\d+(?![\d층동])|(?!${OTHER_NUMBER_SUFFIX}))`;

const POSTAL_CODE_PREFIX = /^[우편번호()[\]: ]*(\d{5}|\d{3}-\d{3})(?!\d)/;
const ROAD_ADDRESS = new RegExp(`(?:^| )(${ROAD}) ?(${NUMBER})`);
const LOT_ADDRESS = new RegExp(`(?:^| )(${NEIGHBORHOOD}) ?(${NUMBER})`);
const JOINED_PROVINCE = new RegExp(`^(${ANY_PROVINCE})(?=${DISTRICT}|${CITY})`);
const JOINED_DISTRICT = new RegExp(
  String.raw`(^| )(${CITY})?(${DISTRICT})(?!청\d*[로길])(?=\S{2})`,
);

function createWordPattern(source: string): RegExp {
  return new RegExp(`(?:^| )(${source})(?= |$)`);
}

const DISTRICT_WORD = createWordPattern(DISTRICT);
const CITY_WORD = createWordPattern(CITY);
const TOWN_WORD = createWordPattern(TOWN);
const ANY_PROVINCE_WORD = createWordPattern(ANY_PROVINCE);
const PROVINCE_PREFIXES = PROVINCES.map(province => ({
  province,
  prefix: new RegExp(`^ ?(?:${province.pattern})`),
}));

/** Turns `서울강남구테헤란로152` into `서울 강남구 테헤란로152`. */
function separateAreaNames(text: string): string {
  const separatedText = ANY_PROVINCE_WORD.test(text)
    ? text
    : text.replace(JOINED_PROVINCE, '$1 ');
  return DISTRICT_WORD.test(separatedText)
    ? separatedText
    : separatedText.replace(JOINED_DISTRICT, '$1$2 $3 ');
}

/** Removes the postal code and punctuation, and writes each sub-number with a hyphen. */
function normalizePunctuation(text: string): string {
  return text
    .replace(POSTAL_CODE_PREFIX, '')
    .replace(/(\d) ?[-‐-―−의] ?(?=\d)/g, '$1-')
    .replace(/(\d) ?번지 ?(\d{1,2})호/, '$1-$2')
    .replace(/[ ,()[\]/:"]+/g, ' ')
    .trim();
}

function parseArea(
  text: string,
): Pick<AddressParts, 'province' | 'city' | 'district' | 'town'> {
  const provinceMatch = ANY_PROVINCE_WORD.exec(text);
  // Whatever precedes the province is a name, which may end like a district.
  const areaText = text.slice(provinceMatch?.index ?? 0);
  const localText = areaText.slice(provinceMatch?.[0].length ?? 0);
  const entry =
    provinceMatch &&
    PROVINCE_PREFIXES.find(({prefix}) => prefix.test(areaText));
  return {
    province: entry?.province ?? null,
    city: CITY_WORD.exec(localText)?.[1] ?? null,
    district: DISTRICT_WORD.exec(localText)?.[1] ?? null,
    town: TOWN_WORD.exec(localText)?.[1] ?? null,
  };
}

export function parseKoreanAddress(normalizedAddress: string): AddressParts {
  const text = separateAreaNames(normalizePunctuation(normalizedAddress));
  const roadMatch = ROAD_ADDRESS.exec(text);
  const match = roadMatch ?? LOT_ADDRESS.exec(text);
  const area = parseArea(text.slice(0, match?.index));
  return {
    ...area,
    isRomanized: false,
    town: roadMatch ? null : area.town,
    street: match?.[1].replaceAll(' ', '') ?? null,
    number: match?.[2].replaceAll(' ', '') ?? null,
  };
}
