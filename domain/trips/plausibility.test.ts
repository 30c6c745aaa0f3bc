import {buildTrip, buildVehicle} from '@dev/fixtures/builders';
import {buildAddTripPayload} from '@dev/fixtures/tripPayloads';
import {
  findImplausibleChange,
  findImplausibleEntry,
  findImplausibleMove,
} from './plausibility';

describe('findImplausibleChange', () => {
  it('finds an end reading without its decimal point', () => {
    expect(
      findImplausibleChange(buildTrip({distanceKm: 3.2}), {
        manualOdometerEndKm: 100032,
      }),
    ).toEqual({
      type: 'reading',
      enteredKm: 100032,
      expectedKm: 10003.2,
    });
  });

  it('finds a start reading that lacks a digit', () => {
    expect(
      findImplausibleChange(buildTrip(), {manualOdometerStartKm: 1000}),
    ).toMatchObject({
      expectedKm: 10000,
    });
  });

  it.each([
    ['its correction', {manualOdometerEndKm: 10003.2}],
    ['a change of its note', {note: '주유'}],
  ])(
    'accepts %s on a trip with a mistyped reading',
    (_description, changes) => {
      const trip = buildTrip({
        gpsDistanceKm: 3.2,
        distanceKm: 90032,
        manualOdometerEndKm: 100032,
      });

      expect(findImplausibleChange(trip, changes)).toBeNull();
    },
  );
});

describe('findImplausibleMove', () => {
  const vehicle = buildVehicle({initialOdometerKm: 50000, odometerKm: 52000});

  it('finds a start reading of the previous vehicle', () => {
    expect(
      findImplausibleMove(buildTrip({manualOdometerStartKm: 10000}), vehicle),
    ).toEqual({type: 'reading', enteredKm: 10000, expectedKm: 50000});
  });

  it('accepts an end reading that continues the new vehicle', () => {
    const trip = buildTrip({distanceKm: 300, manualOdometerEndKm: 52300});

    expect(findImplausibleMove(trip, vehicle)).toBeNull();
  });

  it('accepts automatic readings', () => {
    expect(findImplausibleMove(buildTrip(), vehicle)).toBeNull();
  });
});

describe('findImplausibleEntry', () => {
  const vehicle = buildVehicle({initialOdometerKm: 10000, odometerKm: 15000});

  it('finds a distance over 500 km', () => {
    expect(
      findImplausibleEntry(
        buildAddTripPayload({manualDistanceKm: 1240}),
        vehicle,
      ),
    ).toEqual({
      type: 'distance',
      enteredKm: 1240,
    });
  });

  it("accepts readings from within the vehicle's log", () => {
    const payload = buildAddTripPayload({
      manualOdometerStartKm: 12000,
      manualOdometerEndKm: 12030,
    });

    expect(findImplausibleEntry(payload, vehicle)).toBeNull();
  });

  it("finds a start reading far beyond the vehicle's odometer", () => {
    const payload = buildAddTripPayload({
      manualOdometerStartKm: 150000,
      manualOdometerEndKm: 150030,
    });

    expect(findImplausibleEntry(payload, vehicle)).toMatchObject({
      expectedKm: 15000,
    });
  });
});
