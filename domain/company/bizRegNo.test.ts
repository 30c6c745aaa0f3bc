import {formatBizRegNo, hasValidChecksum} from './bizRegNo';

it.each([
  '1234567891',
  '123 45 67891',
  '１２３－４５－６７８９１',
  ' 123.45.67891 ',
  '123–45–67891',
])('formatBizRegNo formats %j', text => {
  expect(formatBizRegNo(text)).toBe('123-45-67891');
});

it('formatBizRegNo leaves nine digits unformatted', () => {
  expect(formatBizRegNo('123-45-6789')).toBe('123456789');
});

it.each([
  ['123-45-67891', true],
  ['1234567891', true],
  ['123-45-67890', false],
  ['213-45-67891', false],
])('hasValidChecksum(%j) is %s', (bizRegNo, expected) => {
  expect(hasValidChecksum(bizRegNo)).toBe(expected);
});
