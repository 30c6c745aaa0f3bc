export interface Province {
  /** The official name. */
  name: string;
  romanizedName: string;
  /** A regular expression source for each way that people write the name. */
  pattern: string;
}

// prettier-ignore
const ROWS = [
  ['서울특별시', 'Seoul', '서울(?:특별시|시)?'],
  ['부산광역시', 'Busan', '부산(?:광역시|시)?'],
  ['대구광역시', 'Daegu', '대구(?:광역시|시)?'],
  ['인천광역시', 'Incheon', '인천(?:광역시|시)?'],
  // 광주시 is also a city in 경기도, which has no 구.
  ['광주광역시', 'Gwangju', '광주(?:광역시|시(?= ?[가-힣]{1,2}구))?'],
  ['대전광역시', 'Daejeon', '대전(?:광역시|시)?'],
  ['울산광역시', 'Ulsan', '울산(?:광역시|시)?'],
  ['세종특별자치시', 'Sejong', '세종(?:특별자치시|시)?'],
  ['경기도', 'Gyeonggi', '경기도?'],
  ['강원특별자치도', 'Gangwon', '강원(?:특별자치도|도)?'],
  ['충청북도', 'Chungcheongbuk', '충청북도|충북'],
  ['충청남도', 'Chungcheongnam', '충청남도|충남'],
  ['전북특별자치도', 'Jeonbuk', '전북(?:특별자치도)?|전라북도'],
  ['전라남도', 'Jeollanam', '전라남도|전남'],
  ['경상북도', 'Gyeongsangbuk', '경상북도|경북'],
  ['경상남도', 'Gyeongsangnam', '경상남도|경남'],
  ['제주특별자치도', 'Jeju', '제주(?:특별자치도|도)?'],
];

export const PROVINCES: readonly Province[] = ROWS.map(
  ([name, romanizedName, pattern]) => ({name, romanizedName, pattern}),
);

export function isMetropolitanCity(province: Province): boolean {
  return province.name.endsWith('시');
}
