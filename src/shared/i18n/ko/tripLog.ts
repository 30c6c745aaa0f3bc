export const tripLog = {
  add: '운행 추가',
  added: '운행을 추가했습니다',
  edit: '운행 수정',
  export: '내보내기',
  allVehicles: '전체 차량',
  allDrivers: '전체 기사',
  empty: '이 달의 운행 기록이 없습니다',
  emptyMessage:
    '휴대폰에서 운행을 시작하고 종료하면 여기에 기록됩니다. 빠뜨린 운행은 직접 추가할 수 있습니다.',
  noMatch: '조건에 맞는 운행이 없습니다',
  clearFilters: '전체 보기',
  notFound: '운행을 찾을 수 없습니다',
  notFoundMessage: '없는 운행이거나 볼 수 있는 권한이 없습니다.',
  openLog: '운행 기록 보기',
  noVehicle: '등록된 차량이 없습니다',
  noVehicleMessage: '관리자가 차량을 등록하면 운행을 추가할 수 있습니다.',
  personalTrip: '개인 운행',
  unlabeledTrip: '장소 미입력',
  unlabeledEndpoint: '미입력',
  gpsDistance: 'GPS {{distance}}',
  fields: {
    purpose: '운행 목적',
    manualOdometerStartKm: '주행 전 계기판',
    manualOdometerEndKm: '주행 후 계기판',
    vehicleId: '차량',
    startedAt: '출발 시각',
    endedAt: '도착 시각',
    originLabel: '출발지',
    destLabel: '도착지',
    note: '비고',
    driverId: '기사',
    date: '날짜',
    distanceKm: '주행거리',
  },
  columns: {
    time: '시각',
    endpoints: '구간',
    vehicleAndDriver: '차량 · 기사',
    odometer: '계기판 (km)',
  },
  marks: {
    pending: '전송 대기',
    edited: '수정됨',
    manual: '직접 입력',
    signalGap: 'GPS 끊김',
  },
  summary: {
    total: '총 주행거리',
    businessUse: '업무사용비율',
    unrecorded: '미기록',
    gaps_one: '계기판 공백 {{count}}건',
    gaps_other: '계기판 공백 {{count}}건',
    overlaps_one: '계기판 겹침 {{count}}건',
    overlaps_other: '계기판 겹침 {{count}}건',
    showIssues: '모아 보기',
  },
  odometerIssues: {
    gap: '이 운행 전 {{distance}} 미기록',
    overlap: '앞 운행과 {{distance}} 겹침. 계기판 값을 확인해 주세요.',
    excess: 'GPS 거리보다 {{distance}} 많음',
    addPersonalTrip: '개인 운행으로 추가',
    confirmTitle: '{{distance}}를 개인 운행으로 추가할까요?',
    confirmMessage:
      '이 운행 바로 앞에 추가합니다. 업무로 달린 거리라면 추가한 뒤 목적과 시각을 바꿔 주세요.',
  },
  form: {
    purposeHint: '다음에 같은 구간을 운행하면 바꾼 목적이 자동으로 선택됩니다.',
    personalHint:
      '개인 운행으로 저장하면 이동 경로와 자동 입력된 장소가 지워집니다.',
    notePlaceholder: '방문처나 용무를 적어 두세요',
    nextDay: '다음 날 도착',
    entryMode: '거리 입력 방법',
    entryModes: {distance: '주행거리로', readings: '계기판으로'},
    distanceHint: '계기판 값은 앞뒤 운행에 맞춰 자동으로 계산됩니다.',
    currentOdometer: '현재 계기판 {{reading}}',
    vehicleHint:
      '직접 입력하지 않은 계기판 값은 이 차량에 맞춰 다시 계산됩니다.',
    signalGap:
      'GPS가 끊긴 구간이 있어 거리가 실제보다 짧을 수 있습니다. 계기판을 확인해 주세요.',
    pending: '전송 대기 중입니다. 계기판 값은 전송 후 확정됩니다.',
  },
  reset: {
    action: '자동 계산 값으로 되돌리기',
    title: '직접 입력한 계기판 값을 지울까요?',
    message:
      '계기판이 {{readings}} km로 바뀌고, 앞 운행에 맞춰 자동으로 계산됩니다.',
    confirm: '되돌리기',
  },
  implausible: {
    title: '입력한 값이 맞나요?',
    reading:
      '{{entered}}는 예상한 값 {{expected}}와 크게 다릅니다. 저장하면 이후 운행의 계기판도 함께 바뀝니다.',
    distance:
      '{{entered}}는 한 번의 운행으로는 매우 긴 거리입니다. 저장하면 이후 운행의 계기판도 함께 바뀝니다.',
  },
  deletion: {
    action: '운행 삭제',
    title: '이 운행을 삭제할까요?',
    message:
      '운행기록부와 유류비 정산에서 빠지고 계기판이 다시 계산됩니다. 차량이 실제로 움직였다면 삭제하지 말고 개인 운행으로 바꿔 주세요.',
    done: '운행을 삭제했습니다',
    deletedTrip: '삭제된 운행',
    deletedTrips: '삭제된 운행',
    count: '{{tripCount}}건',
    notice: '삭제된 운행은 운행기록부와 유류비 정산에 포함되지 않습니다.',
  },
  history: {
    title: '변경 이력',
    actions: {
      add: '{{name}} 직접 추가',
      edit: '{{name}} 수정',
      delete: '{{name}} 삭제',
    },
    previousValue: '{{field}}: 이전 {{value}}',
    changed: '{{field}} 변경',
    loadFailed: '변경 이력을 불러오지 못했습니다.',
  },
  track: {
    title: '이동 경로',
    open: '이동 경로 보기',
    start: '출발',
    end: '도착',
    empty: '저장된 경로가 없습니다',
    emptyMessage:
      '경로는 90일 동안 보관합니다. 개인 운행과 위치 공유를 끈 동안의 경로는 저장하지 않습니다.',
  },
};

export const tripLogValidation = {
  odometerEndBelowStart:
    '주행 후 거리는 {{odometerStartKm, number(minimumFractionDigits: 1)}} km 이상이어야 합니다.',
  tripInFuture: '아직 오지 않은 시각입니다. 날짜와 출발 시각을 확인해 주세요.',
};

export const tripLogErrors = {
  ...tripLogValidation,
  tripEndBeforeStart: '도착 시각은 출발 시각보다 빠를 수 없습니다.',
};
