import type {AddressParts} from '@domain/orders/address/addressParts';

const CENTRAL_DISTRICT = '중구';

/** Each district's romanised name, and how the names of its best-known streets start. */
// prettier-ignore
const DISTRICTS = [
  ['강남구', 'gangnam', '강남 테헤란 역삼 삼성 논현 도산 영동 선릉 압구정 대치 청담 학동 봉은사 언주 도곡 teheran'],
  ['강동구', 'gangdong', '강동 천호 성내 고덕 암사'],
  ['강북구', 'gangbuk', '수유 미아 삼양'],
  ['강서구', 'gangseo', '강서 화곡 마곡 공항 하늘'],
  ['관악구', 'gwanak', '관악 신림 봉천'],
  ['광진구', 'gwangjin', '자양 능동 구의 아차산'],
  ['구로구', 'guro', '구로 디지털 신도림'],
  ['금천구', 'geumcheon', '가산 독산 시흥'],
  ['노원구', 'nowon', '노원 상계 중계 노해'],
  ['도봉구', 'dobong', '도봉 창동 쌍문'],
  ['동대문구', 'dongdaemun', '왕산 청량리 회기 장안'],
  ['동작구', 'dongjak', '동작 노량진 상도 사당'],
  ['마포구', 'mapo', '마포 양화 월드컵 와우산 홍익 서교 합정 상암 연남 망원'],
  ['서대문구', 'seodaemun', '연세 연희 신촌 이화여대'],
  ['서초구', 'seocho', '서초 반포 신반포 방배 양재 남부순환'],
  ['성동구', 'seongdong', '성수 왕십리 뚝섬 서울숲'],
  ['성북구', 'seongbuk', '성북 안암 보문 정릉'],
  ['송파구', 'songpa', '송파 올림픽 잠실 문정 가락 olympic'],
  ['양천구', 'yangcheon', '목동 신정 오목'],
  ['영등포구', 'yeongdeungpo', '영등포 여의 의사당 국제금융 당산 63'],
  ['용산구', 'yongsan', '용산 한강 이태원 한남 남산공원 서빙고 itaewon hangang'],
  ['은평구', 'eunpyeong', '은평 불광 연서'],
  ['종로구', 'jongno', '종로 사직 율곡 대학 인사동 삼청 sajik'],
  ['중구', 'jung-gu', '세종대로 을지로 퇴계 명동 소공 남대문 태평로 sejong'],
  ['중랑구', 'jungnang', '망우 면목 상봉'],
].map(([name, romanizedName, streetPrefixes]) => ({
  name,
  romanizedName,
  streetPrefixes: [romanizedName, ...streetPrefixes.split(' ')],
}));

/** Returns the Korean name of the address's Seoul district, or `null` if it is not in Seoul. */
export function findSeoulDistrict(parts: AddressParts): string | null {
  const {province, city, district, street} = parts;
  const namesSeoul = province?.romanizedName === 'Seoul';
  if (!namesSeoul && (province || city)) {
    return null;
  }
  if (district) {
    const namedDistrict = DISTRICTS.find(
      ({name, romanizedName}) =>
        name === district || district.toLowerCase().startsWith(romanizedName),
    );
    return namedDistrict?.name ?? null;
  }
  const streetDistrict = DISTRICTS.find(({streetPrefixes}) =>
    streetPrefixes.some(prefix => street?.toLowerCase().startsWith(prefix)),
  );
  return (
    streetDistrict?.name ?? (namesSeoul && street ? CENTRAL_DISTRICT : null)
  );
}
