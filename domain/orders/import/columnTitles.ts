import {uniq} from 'es-toolkit';
import {normalizeText} from '../../text/normalizeText';
import type {ColumnMapping, ImportField} from './types';

const RECIPIENT =
  '(수취인|수취자|수령인|수령자|수하인|수화인|수신인|수신자|받는분|받는사람|받는이|받으시는분|받으실분|recipients?|receiver|consignee|shipto)';
const CUSTOMER =
  '(고객|거래처|납품처|배송처|업체|상호|매장|가게|지점|회사|customer|client|company|business|store|shop)';
const DELIVERY = '(배송지?|배달지?|납품|수령|도착지?|방문|delivery|shipping)';
const OWNER = `(${RECIPIENT}|${CUSTOMER}|${DELIVERY})?`;
const NAME = '(명|성명|성함|이름|(full)?name)';
const ADDRESS = '(주소지?|address|addr)';
const MOBILE =
  '(휴대폰|휴대전화|핸드폰|폰|mobile|cell|hp)(phone)?(번호|연락처|number|no)?1?';
const PHONE =
  '(연락처|(연락|안심)번호|(일반|유선)?전화|(contact)?phone|tel|telephone|contact)(번호|number|no)?';
const REQUESTED = '(희망|요청|지정|예약|preferred|requested)';
const TIME_OWNER = `${REQUESTED}?${DELIVERY}?(${REQUESTED}|예정|가능)?`;
const TIME = '(시간대?|시각|time|(time)?(window|slot))';

const PHONE_TITLES = [
  `${RECIPIENT}${MOBILE}`,
  `${RECIPIENT}${PHONE}1?`,
  `${OWNER}${MOBILE}`,
  `${OWNER}${PHONE}1?`,
  `${OWNER}(기타|추가)?${PHONE}2?`,
  `(${RECIPIENT}|${CUSTOMER})?담당자(${MOBILE}|${PHONE})`,
];

/** Each field's titles, best first. A field does not take a column that an earlier field has. */
const TITLE_SOURCES: [ImportField, string[]][] = [
  [
    'address',
    [
      `통합배송지|${OWNER}(전체주소|주소전체(분할)?|fulladdress)`,
      `(${RECIPIENT}|${DELIVERY})(도로명|기본)?${ADDRESS}(line)?1?`,
      `${OWNER}(도로명|기본|street|road)?${ADDRESS}(도로명|기본)?(line)?1?|기본배송지`,
      `${OWNER}(지번주소|도로명|street)|배송지|배달지|도착지|목적지|(배송|납품)장소|destination|location`,
    ],
  ],
  [
    'label',
    [
      `${RECIPIENT}${NAME}?`,
      `${CUSTOMER}${NAME}?|배송지명|(shipping|delivery)name|label|라벨`,
      '성명|성함|이름|(full|contact)?name',
      '배송지',
    ],
  ],
  [
    'addressDetail',
    [
      `${OWNER}((상세|나머지|detail(ed)?)${ADDRESS}|${ADDRESS}(상세|details?|(line)?2))|상세배송지|동호수?`,
    ],
  ],
  ['province', [`${OWNER}(시도|province|state)`, `${OWNER}city`]],
  ['district', [`${OWNER}(시군구|구군|자치구|구|district)`, `${OWNER}city`]],
  ['phoneNumber', PHONE_TITLES],
  ['alternatePhoneNumber', PHONE_TITLES],
  [
    'instructions',
    [
      `${DELIVERY}(메[시세]지|메모|시?요[청구]사항|요청|instructions?|notes?|message|memo)1?`,
      '(고객)?(요청|전달|특이|참고)사항|메[시세]지|메모|비고|instructions?|notes?|memo|comments?|remarks?',
    ],
  ],
  [
    'serviceDate',
    [
      `${REQUESTED}?${DELIVERY}(${REQUESTED}|예정)?(일자?|날짜|date)|희망일자?|servicedate`,
    ],
  ],
  [
    'windowStart',
    [
      `${TIME_OWNER}(${TIME}?(시작|부터|start|earliest)${TIME}?|${TIME}from|from${TIME})`,
    ],
  ],
  [
    'windowEnd',
    [
      `${TIME_OWNER}(${TIME}?(종료|마감|까지|끝|end|latest)${TIME}?|${TIME}(to|until)|to${TIME})`,
    ],
  ],
  // `시간(시작)` also reads as `시간`, so the start and the end choose first.
  [
    'timeWindow',
    [
      `${TIME_OWNER}${TIME}`,
      `(${REQUESTED}${DELIVERY}|${DELIVERY}${REQUESTED}|희망)일시`,
    ],
  ],
  ['externalOrderId', ['(고객|쇼핑몰)?주문번호|order(id|no|number)']],
];

const TITLE_PATTERNS = TITLE_SOURCES.map(([field, sources]) => ({
  field,
  patterns: sources.map(source => new RegExp(`^(${source})$`)),
}));
const RECIPIENT_TITLE = new RegExp(`^${RECIPIENT}`);
const SENDER_TITLE =
  /^(구매자|주문자|보내는|보내시는|송하인|발송인|buyer|sender|billing)/;

function toComparable(title: string): string {
  return normalizeText(title)
    .toLowerCase()
    .replace(/[^가-힣a-z\d]/g, '');
}

/** `주소(필수)` also reads as `주소`, but `주소(상세)` and `주소(보내는 분)` do not. */
function listReadings(title: string): string[] {
  const [name, note = ''] = title.split(/[([]/).map(toComparable);
  const changesMeaning = /^(상세|2)/.test(note) || SENDER_TITLE.test(note);
  return uniq(changesMeaning ? [name + note] : [name + note, name]);
}

export function isSenderTitle(title: string): boolean {
  return SENDER_TITLE.test(toComparable(title));
}

/** `groupTitles` is the row above the header, which may say where the recipient's columns start. */
export function mapColumnTitles(
  titles: readonly string[],
  groupTitles: readonly string[] = [],
): ColumnMapping {
  // A waybill sheet repeats 주소 and 전화번호, first for the sender and then for the recipient.
  const recipientIndex = titles.findIndex((title, index) =>
    [title, groupTitles[index] ?? ''].some(text =>
      RECIPIENT_TITLE.test(toComparable(text)),
    ),
  );
  const readings = titles.map(listReadings);
  const mapping: ColumnMapping = {};
  let freeIndexes = [...titles.keys()].filter(index => titles[index] !== '');
  for (const {field, patterns} of TITLE_PATTERNS) {
    const candidates = patterns
      .map(pattern =>
        freeIndexes.filter(index =>
          readings[index].some(reading => pattern.test(reading)),
        ),
      )
      .find(indexes => indexes.length > 0);
    if (candidates) {
      const fieldIndex =
        candidates.find(index => index >= recipientIndex) ?? candidates[0];
      mapping[field] = fieldIndex;
      // An earlier column with the same title is the sender's, so no field may take it.
      freeIndexes = freeIndexes.filter(
        index => index > fieldIndex || titles[index] !== titles[fieldIndex],
      );
    }
  }
  return mapping;
}
