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
  askAdmin: '차량은 관리자가 등록할 수 있습니다.',
  edit: '차량 수정',
  recomputeHint:
    '현재 계기판 거리는 {{odometer}}입니다. 시작 거리를 바꾸면 직접 입력한 값을 뺀 모든 운행의 계기판 값을 다시 계산합니다.',
  plateWarning: {
    title: '차량 번호가 맞나요?',
    message:
      '12가3456, 서울12바3456 같은 일반적인 형식이 아닙니다. 임시 번호판이라면 그대로 저장해 주세요.',
  },
  delete: '차량 삭제',
  deleteTitle: '{{plate}} 차량을 삭제할까요?',
  deleteMessage:
    '올해 운행 기록이 없는 차량만 삭제할 수 있습니다. 지난해까지의 운행기록부는 계속 내보낼 수 있습니다.',
  deleted: '{{plate}} 차량을 삭제했습니다',
  inUse: '사용 중',
  deletedOption: '{{model}} · 삭제된 차량',
  deletedFilter: '삭제한 차량',
  restore: '복원',
  restoreTitle: '{{plate}} 차량을 복원할까요?',
  restoreMessage: '기사가 이 차량으로 다시 운행을 기록할 수 있습니다.',
  restored: '{{plate}} 차량을 이전 기록과 함께 복원했습니다',
  fuelTypes: {
    gasoline: '휘발유',
    diesel: '경유',
    lpg: 'LPG',
    ev: '전기',
    hybrid: '하이브리드',
  },
};

export const vehiclesErrors = {
  plateTaken: '이미 등록된 차량 번호입니다.',
  plateOfDeletedVehicle: '삭제한 차량의 번호입니다. 그 차량을 복원해 주세요.',
  vehicleHasOpenTrips: '{{year}}년 운행 기록이 있는 차량은 삭제할 수 없습니다.',
};
