import * as fc from 'fast-check';
import {formatCoordinates, parseCoordinates} from './parseCoordinates';

describe('parseCoordinates', () => {
  it.each([
    '37.5665, 126.978',
    '37.5665,126.978',
    ' 37.5665\t126.978\n',
    '(37.5665, 126.9780)',
    '３７．５６６５，１２６．９７８',
    '37.56650° N, 126.97800° E',
    'N37.5665 E126.978',
    '126.978E 37.5665N',
    `37°33'59.4"N 126°58'40.8"E`,
    '37° 33′ 59.4″ N, 126° 58′ 40.8″ E',
    `37°33.99'N 126°58.68'E`,
    '북위 37.56650°, 동경 126.97800°',
    '북위 37도 33분 59.4초 동경 126도 58분 40.8초',
    '위도: 37.5665 경도: 126.978',
    '경도 126.978, 위도 37.5665',
    'geo:37.5665,126.978?z=17',
    'https://www.google.com/maps/@37.5665,126.978,17z',
    'google.com/maps/@37.5665,126.978,17z',
    'https://www.google.com/maps/place/x/@37.1,126.1,17z/data=!3m1!8m2!3d37.5665!4d126.978',
    'https://maps.apple.com/place?coordinate=37.5665%2C126.978',
    'https://map.kakao.com/link/map/서울시청,37.5665,126.978',
    'https://map.naver.com/?lng=126.978&lat=37.5665',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual({
      status: 'valid',
      position: {
        lat: expect.closeTo(37.5665, 6),
        lng: expect.closeTo(126.978, 6),
      },
    });
  });

  it('offers the corrected position for swapped values', () => {
    expect(parseCoordinates('126.978, 37.5665')).toEqual({
      status: 'swapped',
      correctedPosition: {lat: 37.5665, lng: 126.978},
    });
  });

  it.each([
    ['  ', 'empty'],
    ['37.5665', 'unreadable'],
    ['37,5665 126,978', 'unreadable'],
    ['서울 중구 세종대로 110', 'unreadable'],
    ['강남구 도곡로37길 127', 'unreadable'],
    ['https://naver.me/5a3BcD7e', 'linkWithoutCoordinates'],
    ['35.6762, 139.6503', 'outsideKorea'],
    ['-37.5665, 126.978', 'outsideKorea'],
    ['37.5665° S, 126.978° E', 'outsideKorea'],
  ])('classifies %j as %s', (text, status) => {
    expect(parseCoordinates(text)).toEqual({status});
  });

  it('reads every position in Korea that formatCoordinates writes', async () => {
    const positionArbitrary = fc.record({
      lat: fc.double({min: 33, max: 38.7, noNaN: true}),
      lng: fc.double({min: 124.5, max: 132, noNaN: true}),
    });

    await fc.assert(
      fc.property(positionArbitrary, ({lat, lng}) => {
        expect(
          parseCoordinates(formatCoordinates({lat, lng})).position,
        ).toEqual({lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5)});
      }),
      {seed: 1},
    );
  });
});
