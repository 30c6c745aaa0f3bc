import {
  addDays,
  addMonths,
  getMonthRange,
  isValidDate,
  toEpochMs,
  toKstDate,
  toKstMonth,
  toKstTime,
} from './kst';

it('toKstDate starts a date at 15:00 UTC', () => {
  expect(toKstDate(Date.parse('2027-01-31T15:00:00Z'))).toBe('2027-02-01');
});

it('toKstMonth keeps 23:50 on the last day in its month', () => {
  expect(toKstMonth(Date.parse('2027-01-31T23:50:00+09:00'))).toBe('2027-01');
});

it('toKstTime returns the Korean wall clock', () => {
  expect(toKstTime(Date.parse('2027-01-08T00:26:00Z'))).toBe('09:26');
});

it('toEpochMs reads date and time as Korea Standard Time', () => {
  expect(toEpochMs('2027-01-08', '09:00')).toBe(
    Date.parse('2027-01-08T00:00:00Z'),
  );
});

it('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it('addMonths crosses a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

it('getMonthRange ends at the start of the month after lastMonth', () => {
  expect(getMonthRange('2027-01', '2027-12')).toEqual({
    startAt: Date.parse('2027-01-01T00:00:00+09:00'),
    endAt: Date.parse('2028-01-01T00:00:00+09:00'),
  });
});

it.each(['2027-02-30', '2027-1-8', 'Invalid Date', ''])(
  'isValidDate rejects %j',
  text => {
    expect(isValidDate(text)).toBe(false);
  },
);
