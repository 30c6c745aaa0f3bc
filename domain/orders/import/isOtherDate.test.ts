import {isOtherDate} from './isOtherDate';

it.each([
  '2027-01-08',
  '2027. 1. 8.',
  '2027년 1월 8일 (금)',
  '2027-01-08 14:00',
  '27/01/08',
  '20270108',
  '0108',
  '1월 8일 오후 2시',
  '1/8 오후 2~4시',
  '1/8/2027',
  '8일',
  '당일',
  '',
])('accepts "%s" for 2027-01-08', dateText => {
  expect(isOtherDate(dateText, '2027-01-08')).toBe(false);
});

it.each(['2027-01-09', '2026-01-08', '8/1', '1월 18일', '20270109'])(
  'reports "%s" as another date than 2027-01-08',
  dateText => {
    expect(isOtherDate(dateText, '2027-01-08')).toBe(true);
  },
);
