export const tripLog = {};

const ODOMETER_END_BELOW_START =
  '주행 후 거리는 {{odometerStartKm, number(minimumFractionDigits: 1)}} km 이상이어야 합니다.';

export const tripLogErrors = {
  odometerEndBelowStart: ODOMETER_END_BELOW_START,
  tripEndBeforeStart: '도착 시각은 출발 시각보다 빠를 수 없습니다.',
  tripInFuture: '아직 오지 않은 시각입니다. 출발 날짜와 시각을 확인해 주세요.',
};

export const tripLogValidation = {};
