import {
  buildRoute,
  buildRouteStop,
  SEOUL_CITY_HALL,
} from '@dev/fixtures/builders';
import {offsetPosition} from '@domain/geo/position';
import {buildDispatchDay} from '@domain/model/dispatchDay';
import {toEpochMs, toKstTime} from '@domain/time/kst';
import {buildColumns} from './buildColumns';

const SERVICE_DATE = '2027-01-08';
const DELIVERED_AT = toEpochMs(SERVICE_DATE, '10:00');

/** The second stop was planned for 09:17 and is 12 minutes from the first, which was delivered at 10:00. */
function getSecondEta(now) {
  const stops = [
    buildRouteStop({
      ...SEOUL_CITY_HALL,
      status: 'delivered',
      completedAt: DELIVERED_AT,
    }),
    buildRouteStop({
      ...offsetPosition(SEOUL_CITY_HALL, 5001, 0),
      eta: toEpochMs(SERVICE_DATE, '09:17'),
    }),
  ];
  const [column] = buildColumns(
    {
      day: buildDispatchDay('company', SERVICE_DATE),
      publishedRoutes: [{...buildRoute({serviceDate: SERVICE_DATE}), stops}],
      draftRoutes: [],
      members: [],
      orders: [],
      vehicles: [],
    },
    now,
  );
  return toKstTime(column.stops[1].eta);
}

it('gives a published route ETAs that follow its progress', () => {
  expect(getSecondEta(DELIVERED_AT)).toBe('10:12');
});

it('keeps the planned ETAs of a past date', () => {
  expect(getSecondEta(toEpochMs('2027-01-12', '15:00'))).toBe('09:17');
});
