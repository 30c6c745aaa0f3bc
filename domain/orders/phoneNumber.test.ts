import {findDialableNumber, normalizePhoneNumber} from './phoneNumber';

it.each([
  ['01000001234', '010-0000-1234'],
  ['1000001234', '010-0000-1234'],
  ['+82 10 0000 1234', '010-0000-1234'],
  ["'010.0000.1234", '010-0000-1234'],
  ['(02) 000-1234', '02-000-1234'],
  ['3100001234', '031-0000-1234'],
  ['050200001234', '0502-0000-1234'],
  ['15880000', '1588-0000'],
  ['02-000-1234 내선 5', '02-000-1234 내선 5'],
])('normalizePhoneNumber writes %s as %s', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected);
});

it('findDialableNumber returns the first of two numbers', () => {
  expect(findDialableNumber('010-0000-1234 / 02-000-5678')).toBe('01000001234');
});

it('findDialableNumber rejects scientific notation', () => {
  expect(findDialableNumber('1.0000012E+09')).toBeNull();
});
