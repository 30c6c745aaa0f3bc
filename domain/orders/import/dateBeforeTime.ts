/** `2027-01-08`, `2027년 1월 8일`, `1/8` */
const DATE = String.raw`(?:\d{4}[-./년] ?\d\d?[-./월]|\d\d?[/월]) ?\d\d?[일.]?`;
const WEEKDAY = String.raw` ?\([월화수목금토일]\)`;
const DATE_BEFORE_TIME = new RegExp(`(${DATE})(?:${WEEKDAY})?[ t](?=.)`, 'gi');

/** Returns `1/8` for `1/8 14:00~16:00`, and an empty string for a time without a date. */
export function findDateBeforeTime(text: string): string {
  return [...text.matchAll(DATE_BEFORE_TIME)].at(0)?.[1] ?? '';
}

export function removeDatesBeforeTimes(text: string): string {
  return text.replace(DATE_BEFORE_TIME, '');
}
