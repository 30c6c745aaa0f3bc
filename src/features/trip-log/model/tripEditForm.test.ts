import {buildTrip} from '@dev/fixtures/builders';
import {toEpochMs} from '@domain/time/kst';
import {
  createTripEditSchema,
  toTripChanges,
  toTripEditInput,
} from './tripEditForm';

const TRIP = buildTrip({
  startedAt: toEpochMs('2025-03-03', '09:00') + 41_500,
  endedAt: toEpochMs('2025-03-03', '09:30') + 12_000,
});

function submitInput(input, trip = TRIP) {
  const values = createTripEditSchema(trip).validateSync({
    ...toTripEditInput(trip),
    ...input,
  });
  return toTripChanges(trip, values);
}

it('submits only the changed field', () => {
  expect(submitInput({note: ' 거래처 방문 '})).toStrictEqual({
    note: '거래처 방문',
  });
});

it('submits no reading that is retyped with the same value', () => {
  expect(
    submitInput({odometerStartKm: '10000', odometerEndKm: '１００１０'}),
  ).toStrictEqual({});
});

it('leaves the end reading automatic if it moved along with the start', () => {
  expect(
    submitInput({odometerStartKm: '10,005', odometerEndKm: '10,015.0'}),
  ).toStrictEqual({
    manualOdometerStartKm: 10005,
  });
});

it('submits an end reading that the user holds at its old value', () => {
  expect(
    submitInput({odometerStartKm: '10,005', odometerEndKm: '10,010'}),
  ).toStrictEqual({
    manualOdometerStartKm: 10005,
    manualOdometerEndKm: 10010,
  });
});

it("rejects an end reading below the previous trip's end when the start is capped", () => {
  const trip = buildTrip({
    odometerStartKm: 10012,
    distanceKm: 0,
    manualOdometerEndKm: 10012,
    odometerGapKm: -3,
  });

  expect(() => submitInput({odometerEndKm: '10,014'}, trip)).toThrow(
    'odometerEndKm (10014) must be >= odometerStartKm (10015)',
  );
});

it('keeps the seconds of startedAt when only the end time changes', () => {
  expect(submitInput({endTime: '10:00'})).toStrictEqual({
    endedAt: toEpochMs('2025-03-03', '10:00'),
  });
});

it('reads an end time before the start time as the next day', () => {
  expect(submitInput({endTime: '00:20'})).toStrictEqual({
    endedAt: toEpochMs('2025-03-04', '00:20'),
  });
});

it('keeps the untouched times of a trip of over 24 hours', () => {
  const trip = {...TRIP, endedAt: toEpochMs('2025-03-06', '12:00')};

  expect(submitInput({purpose: 'commute'}, trip)).toStrictEqual({
    purpose: 'commute',
  });
});
