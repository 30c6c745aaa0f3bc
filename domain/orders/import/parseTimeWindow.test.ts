import {parseTimeWindow} from './parseTimeWindow';

it.each([
  ['09:00-12:00', '09:00', '12:00'],
  ['9:00 – 12:00', '09:00', '12:00'],
  ['0900~1200', '09:00', '12:00'],
  ['9~12시', '09:00', '12:00'],
  ['9시부터 11시 30분까지', '09:00', '11:30'],
  ['오후 2시 반~4시', '14:30', '16:00'],
  ['오전(09:00~12:00)', '09:00', '12:00'],
  ['오전 10시 ~ 오후 1시', '10:00', '13:00'],
  ['11시~1시', '11:00', '13:00'],
  ['2-4 PM', '14:00', '16:00'],
  ['9 to 5pm', '09:00', '17:00'],
  ['02:00~05:00', '02:00', '05:00'],
  ['18:00~24:00', '18:00', '23:59'],
  ['0.375~0.604166667', '09:00', '14:30'],
  ['2027-01-08 09:00~2027-01-08 11:00', '09:00', '11:00'],
  ['오후 2시', '14:00', '14:00'],
  ['12시까지', null, '12:00'],
  ['오후 3시 이전', null, '15:00'],
  ['before 2pm', null, '14:00'],
  ['14시 이후', '14:00', null],
  ['오전', null, '12:00'],
  ['오후 배송', '12:00', null],
  ['상관 없음', null, null],
  ['', null, null],
])('reads "%s" as %s to %s', (text, windowStart, windowEnd) => {
  expect(parseTimeWindow(text)).toEqual({windowStart, windowEnd});
});

it.each([
  ['2시~4시', 'ambiguousTime'],
  ['3시까지', 'ambiguousTime'],
  ['16:00~14:00', 'reversedTimeWindow'],
  ['25:00~26:00', 'invalidTimeWindow'],
  ['점심 지나서', 'invalidTimeWindow'],
  ['2027-09-11', 'invalidTimeWindow'],
])('rejects "%s" with %s', (text, errorCode) => {
  expect(parseTimeWindow(text)).toBe(errorCode);
});
