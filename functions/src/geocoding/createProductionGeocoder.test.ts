import {createProductionGeocoder} from './createProductionGeocoder';

it('is unavailable without GEOCODER_URL', async () => {
  expect(
    await createProductionGeocoder(undefined).geocodeAddress(
      '서울 중구 세종대로 110',
    ),
  ).toEqual({status: 'unavailable'});
});

it.each(['http://geocoder.invalid', 'geocoder.invalid'])(
  'refuses GEOCODER_URL %s',
  geocoderUrl => {
    expect(() => createProductionGeocoder(geocoderUrl)).toThrow(
      'starts with https://',
    );
  },
);
