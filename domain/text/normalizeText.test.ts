import {normalizeText, parseNumber} from './normalizeText';

it('normalizeText composes decomposed Hangul', () => {
  expect(normalizeText('서울'.normalize('NFD'))).toBe('서울');
});

it('normalizeText collapses no-break spaces', () => {
  expect(normalizeText(' 세종대로\u00A0 110 ')).toBe('세종대로 110');
});

it.each(['10000.5', '10,000.5', '１０，０００．５', ' 10 000.5 '])(
  'parseNumber reads %j as 10000.5',
  text => {
    expect(parseNumber(text)).toBe(10000.5);
  },
);

it('parseNumber reads .5 as 0.5', () => {
  expect(parseNumber('.5')).toBe(0.5);
});

it.each(['10,5', '.', '1e3', '0x10', ''])(
  'parseNumber returns NaN for %j',
  text => {
    expect(parseNumber(text)).toBeNaN();
  },
);
