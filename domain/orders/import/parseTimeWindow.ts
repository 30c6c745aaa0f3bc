import type {DeliveryDetails} from '../../model/order';
import type {KstTime} from '../../time/kst';
import {removeDatesBeforeTimes} from './dateBeforeTime';
import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  parseClockTime,
  type ClockTime,
} from './parseClockTime';

type TimeWindow = Pick<DeliveryDetails, 'windowStart' | 'windowEnd'>;
type TimeWindowError =
  'invalidTimeWindow' | 'ambiguousTime' | 'reversedTimeWindow';

const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;
/** `2시` can be a dawn delivery or an afternoon one, whereas `9시` is the morning. */
const EARLIEST_MORNING_MINUTES = 6 * MINUTES_PER_HOUR;
/** `10시~8시` ends in the evening, whereas `11:00~9:00` has its times reversed. */
const LATEST_IMPLIED_EVENING_MINUTES = 20.5 * MINUTES_PER_HOUR;

/** Each rewrites one phrasing as `start~end`, where either side can be empty. */
const REWRITES: [RegExp, string][] = [
  [/(배송|배달|도착)?(희망|요망)?$/, ''],
  [
    /^(-*|(시간)?(상관|지정)?없음|(시간)?무관|미정|미지정|(하루)?종일|아무때나|언제든지?|x|any(time)?|allday|none|n\/a)$/,
    '~',
  ],
  [/^(오전중?|am|morning)$/, '~12:00'],
  [/^(오후중?|pm|afternoon)$/, '12:00~'],
  [/[-‐-―−∼〜~→]+>?|부터|에서|to/, '~'],
  [/~00(:00|시)$/, '~24:00'],
  [/^([^~]+?)(?:이?전(?:까지)?|까지|이내)$/, '~$1'],
  [/^(?:before|by|until)(.+)$/, '~$1'],
  [/^(.+?)이?후$/, '$1~'],
  [/^(?:after|from)([^~]+)$/, '$1~'],
  [/^from|(까지|사이)$/, ''],
  [/^[^~]+$/, '$&~$&'],
];

function splitRange(text: string): string[] {
  const compactText = removeDatesBeforeTimes(text)
    .toLowerCase()
    .replace(/[ ()]/g, '');
  return REWRITES.reduce(
    (range, [pattern, replacement]) => range.replace(pattern, replacement),
    compactText,
  ).split('~');
}

/** `2~4pm` starts at 14:00. Returns `null` if the end does not settle an early hour. */
function resolveStartMinutes(
  start: ClockTime,
  end: ClockTime | null,
): number | null {
  if (start.isHalfOfDayKnown) {
    return start.minutes;
  }
  const afternoonMinutes = start.minutes + HALF_DAY_MINUTES;
  if (end?.hasMeridiem) {
    return afternoonMinutes < end.minutes ? afternoonMinutes : start.minutes;
  }
  return start.minutes < EARLIEST_MORNING_MINUTES ? null : start.minutes;
}

/** `11시~1시` ends at 13:00, and `오후 6시~10시` at 22:00. Returns `null` if there is no start to settle an early hour. */
function resolveEndMinutes(
  end: ClockTime,
  start: ClockTime | null,
  startMinutes?: number,
): number | null {
  if (end.isHalfOfDayKnown) {
    return end.minutes;
  }
  if (startMinutes === undefined) {
    return end.minutes <= EARLIEST_MORNING_MINUTES ? null : end.minutes;
  }
  const afternoonMinutes = end.minutes + HALF_DAY_MINUTES;
  const mayBeAfternoon =
    afternoonMinutes <= LATEST_IMPLIED_EVENING_MINUTES ||
    (start?.hasMeridiem && startMinutes >= HALF_DAY_MINUTES);
  return end.minutes < startMinutes && mayBeAfternoon
    ? afternoonMinutes
    : end.minutes;
}

function formatMinutes(minutes: number): KstTime {
  // A KstTime cannot be 24:00.
  const dayMinutes = Math.min(minutes, MINUTES_PER_DAY - 1);
  return [
    Math.floor(dayMinutes / MINUTES_PER_HOUR),
    dayMinutes % MINUTES_PER_HOUR,
  ]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}

/** Parses `09:00-11:00`, `오후 2시~4시`, `12시까지` and the like. A single time is both start and end. */
export function parseTimeWindow(text: string): TimeWindow | TimeWindowError {
  const sides = splitRange(text);
  const [start, end] = sides.map(parseClockTime);
  if (sides.length !== 2 || (sides[0] && !start) || (sides[1] && !end)) {
    return 'invalidTimeWindow';
  }
  const startMinutes = start ? resolveStartMinutes(start, end) : undefined;
  if (startMinutes === null) {
    return 'ambiguousTime';
  }
  const endMinutes = end
    ? resolveEndMinutes(end, start, startMinutes)
    : undefined;
  if (endMinutes === null) {
    return 'ambiguousTime';
  }
  if ((endMinutes ?? MINUTES_PER_DAY) < (startMinutes ?? 0)) {
    return 'reversedTimeWindow';
  }
  return {
    windowStart:
      startMinutes === undefined ? null : formatMinutes(startMinutes),
    windowEnd: endMinutes === undefined ? null : formatMinutes(endMinutes),
  };
}
