export const vehicles = {
  empty: '첫 차량을 등록해 주세요',
  emptyMessage: '운행 기록과 운행기록부는 차량별로 관리됩니다.',
  add: '차량 등록',
  added: '{{plate}} 차량을 등록했습니다',
  plate: '차량 번호',
  model: '차종',
  modelPlaceholder: '포터 II',
  fuelType: '연료',
  odometer: '계기판 거리',
  initialOdometer: '시작 계기판 거리',
  initialOdometerHint: '첫 운행을 기록하기 전의 계기판 숫자입니다.',
  fuelTypes: {
    gasoline: '휘발유',
    diesel: '경유',
    lpg: 'LPG',
    ev: '전기',
    hybrid: '하이브리드',
  },
};

export const vehiclesErrors = {plateTaken: '이미 등록된 차량 번호입니다.'};
