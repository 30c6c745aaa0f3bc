import {toEpochMs, toKstWallClock, type KstDate} from '../../time/kst';

/** The sequences in which people write the numbers of a date. */
const NUMBER_FORMATS = [
  'YYYY M D',
  'YY M D',
  'M D',
  'D',
  'YYYYMMDD',
  'YYMMDD',
  'MDD',
  'M D YYYY',
  'M D YY',
];
/** `14:00`, `2시` or `2~4시`, and what follows it. */
const TIME_OF_DAY = /( \d+ ?[-~] ?)?\d+(:| ?시).*/;

/** Returns whether a delivery date cell contradicts `serviceDate`. A cell without digits does not. */
export function isOtherDate(dateText: string, serviceDate: KstDate): boolean {
  const numbers = dateText.replace(TIME_OF_DAY, '').match(/\d+/g);
  if (!numbers) {
    return false;
  }
  const numberText = numbers.map(Number).join(' ');
  const date = toKstWallClock(toEpochMs(serviceDate));
  return !NUMBER_FORMATS.some(format => date.format(format) === numberText);
}
