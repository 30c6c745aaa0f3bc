import {createPeriod, setFirstMonth, setLastMonth} from './exportPeriod';

const YEAR_2026 = createPeriod('range', '2026-12');

it('createPeriod starts a range in January', () => {
  expect(createPeriod('range', '2026-09')).toMatchObject({
    firstMonth: '2026-01',
    lastMonth: '2026-09',
  });
});

it('setFirstMonth moves lastMonth to keep 12 months', () => {
  expect(setFirstMonth(YEAR_2026, '2025-12').lastMonth).toBe('2026-11');
});

it('setLastMonth moves firstMonth to keep 12 months', () => {
  expect(setLastMonth(YEAR_2026, '2027-01').firstMonth).toBe('2026-02');
});

it('setLastMonth moves firstMonth to keep the order', () => {
  expect(setLastMonth(YEAR_2026, '2025-12').firstMonth).toBe('2025-12');
});
