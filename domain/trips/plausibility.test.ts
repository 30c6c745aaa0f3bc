import {buildTrip, buildVehicle} from '@dev/fixtures/builders';
import {buildAddTripPayload} from '@dev/fixtures/tripPayloads';
import {findImplausibleChange, findImplausibleEntry} from './plausibility';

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
