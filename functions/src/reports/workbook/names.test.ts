import {toFileName, toSheetNames} from './names';

it('toSheetNames removes the characters that Excel refuses', () => {
  expect(toSheetNames(['12가3456 포터[냉동]/1톤'])).toEqual([
    '12가3456 포터 냉동 1톤',
  ]);
});

it('toSheetNames numbers names that differ only in case', () => {
  expect(toSheetNames(['Kim', 'KIM', 'kim'])).toEqual([
    'Kim',
    'KIM(2)',
    'kim(3)',
  ]);
});

it('toSheetNames keeps a numbered name within 31 characters', () => {
  expect(
    toSheetNames(['가'.repeat(40), '가'.repeat(40)]).map(name => name.length),
  ).toEqual([31, 31]);
});

it('toSheetNames gives a name to a sheet whose characters are all refused', () => {
  expect(toSheetNames(['???'])).toEqual(['(2)']);
});

it('toSheetNames does not cut an emoji in half', () => {
  expect(toSheetNames([`${'a'.repeat(30)}🚚`])).toEqual(['a'.repeat(30)]);
});

it('toFileName omits absent parts', () => {
  expect(toFileName(['유류비 정산', '2027-01', null])).toBe(
    '유류비 정산_2027-01.xlsx',
  );
});

it('toFileName stays within 255 bytes for the longest names', () => {
  const fileName = toFileName([
    '운행기록부',
    '가'.repeat(71),
    '2027-01~2027-12',
    '가'.repeat(50),
  ]);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
