export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export interface ClockTime {
  /** Since midnight. If the half of the day is unknown, this is the morning's value. */
  minutes: number;
  /** The text says 오전, 오후, am or pm. */
  hasMeridiem: boolean;
  /** True with a meridiem, and for 24-hour forms such as `14시` and `02:00`. */
  isHalfOfDayKnown: boolean;
}

const BEFORE_NOON = /^(오전|아침|새벽|am)|a\.?m\.?$/;
const AFTER_NOON =
  /^(오후|저녁|낮(?=12|[1-5]\D)|밤(?=[6-9]|1[01])|pm)|p\.?m\.?$/;
/** `9`, `9시`, `9시30분`, `9:30`, `9:30:00`, `9.30`, `0930` */
const HOUR_AND_MINUTE =
  /^(\d\d?)(?:시(?:(\d\d?)분?)?|[:.]?(\d\d)(?::\d\d)?시?)?$/;
/** A spreadsheet stores 09:00 as 0.375. */
const DAY_FRACTION = /^0[.,]\d+$/;

/** `text` is in lower case and has no spaces. Returns `null` if it is not one time of day. */
export function parseClockTime(text: string): ClockTime | null {
  if (DAY_FRACTION.test(text)) {
    const minutes = Math.round(
      Number(text.replace(',', '.')) * MINUTES_PER_DAY,
    );
    return {minutes, hasMeridiem: false, isHalfOfDayKnown: true};
  }
  const match = HOUR_AND_MINUTE.exec(
    text
      .replace(BEFORE_NOON, '')
      .replace(AFTER_NOON, '')
      .replace(/^(정오|noon)$/, '12')
      .replace(/(경|쯤)$/, '')
      .replace(/반$/, '30'),
  );
  if (!match) {
    return null;
  }
  const isAfterNoon = AFTER_NOON.test(text);
  const hasMeridiem = isAfterNoon || BEFORE_NOON.test(text);
  const hour = Number(match[1]);
  const minute = Number(match[2] ?? match[3] ?? 0);
  const minutes =
    (isAfterNoon && hour < 12 ? hour + 12 : hour) * MINUTES_PER_HOUR + minute;
  // 오전 12시 usually means noon, but 12 am and 새벽 12시 can be either end of the day.
  const isUnclearMidnight =
    hour === 12 && hasMeridiem && !isAfterNoon && !text.startsWith('오전');
  if (
    minute >= MINUTES_PER_HOUR ||
    minutes > MINUTES_PER_DAY ||
    isUnclearMidnight
  ) {
    return null;
  }
  return {
    minutes,
    hasMeridiem,
    isHalfOfDayKnown: hasMeridiem || hour >= 12 || match[1].startsWith('0'),
  };
}
