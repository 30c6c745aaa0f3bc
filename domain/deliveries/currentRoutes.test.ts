import {buildRoute, buildRouteStop} from '@dev/fixtures/builders';
import {toEpochMs} from '../time/kst';
import {selectCurrentRoutes} from './currentRoutes';

function selectDates(...routeOverrides) {
  const routes = routeOverrides.map(overrides =>
    buildRoute({stops: [buildRouteStop()], ...overrides}),
  );
  return selectCurrentRoutes(routes, '2027-01-08').map(
    route => route.serviceDate,
  );
}

const buildFinish = (date, time) => ({
  status: 'done',
  finishedAt: toEpochMs(date, time),
});

it("lists today's route before an earlier one that is still open", () => {
  expect(
    selectDates({serviceDate: '2027-01-07'}, {serviceDate: '2027-01-08'}),
  ).toEqual(['2027-01-08', '2027-01-07']);
});

it('lists an open route before a finished one', () => {
  expect(
    selectDates(
      {serviceDate: '2027-01-08', ...buildFinish('2027-01-08', '12:00')},
      {serviceDate: '2027-01-07'},
    ),
  ).toEqual(['2027-01-07', '2027-01-08']);
});

it('keeps a route that was finished after midnight', () => {
  expect(
    selectDates({
      serviceDate: '2027-01-07',
      ...buildFinish('2027-01-08', '00:20'),
    }),
  ).toEqual(['2027-01-07']);
});

it.each([
  ["tomorrow's route", {serviceDate: '2027-01-09'}],
  ['a route without stops', {serviceDate: '2027-01-08', stops: []}],
  [
    'a route that was finished yesterday',
    {serviceDate: '2027-01-07', ...buildFinish('2027-01-07', '23:59')},
  ],
])('omits %s', (_description, overrides) => {
  expect(selectDates(overrides)).toEqual([]);
});
