import {
  computeDistanceKm,
  computeDistanceM,
  computePathLengthKm,
  offsetPosition,
} from './position';

const SEOUL_CITY_HALL = {lat: 37.5665, lng: 126.978};
const BUSAN_CITY_HALL = {lat: 35.1796, lng: 129.0756};

it('computeDistanceKm returns 325 km from Seoul to Busan', () => {
  expect(computeDistanceKm(SEOUL_CITY_HALL, BUSAN_CITY_HALL)).toBeCloseTo(
    325,
    0,
  );
});

it('computePathLengthKm sums the segments', () => {
  expect(
    computePathLengthKm([SEOUL_CITY_HALL, BUSAN_CITY_HALL, SEOUL_CITY_HALL]),
  ).toBeCloseTo(650, 0);
});

it('computePathLengthKm returns 0 for an empty path', () => {
  expect(computePathLengthKm([])).toBe(0);
});

it('offsetPosition moves 500 m for 300 m north and 400 m east', () => {
  expect(
    computeDistanceM(
      SEOUL_CITY_HALL,
      offsetPosition(SEOUL_CITY_HALL, 300, 400),
    ),
  ).toBeCloseTo(500, 0);
});
