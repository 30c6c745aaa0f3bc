export const reports = {
  exported: '{{fileName}} 파일을 만들었습니다',
  unsynced_one:
    '이 기기에서 아직 전송되지 않은 운행 {{count}}건은 반영되지 않습니다.',
  unsynced_other:
    '이 기기에서 아직 전송되지 않은 운행 {{count}}건은 반영되지 않습니다.',
  tripExport: {
    title: '내보내기',
    formName: '업무용승용차 운행기록부',
    formDescription:
      '국세청 서식의 엑셀 파일로, 차량마다 시트가 하나씩 만들어집니다.',
    period: '기간',
    periodModes: {month: '한 달', range: '여러 달'},
    firstMonth: '시작 월',
    lastMonth: '종료 월',
    rangeHint: '최대 {{max}}개월까지 선택할 수 있습니다.',
    vehicle: '차량',
    allVehicles: '전체 차량',
    tripCount: '운행',
    tripCountValue: '{{value}}건',
    totalDistance: '총 주행거리',
    businessUse: '업무사용비율',
    noTrips: '이 기간에는 운행이 없어 빈 서식이 만들어집니다.',
    partial:
      '내 운행만 담긴 일부 자료입니다. 전체 기록은 관리자가 내보낼 수 있습니다.',
    recording_one:
      '기록 중이거나 아직 전송되지 않은 운행 {{count}}건은 포함되지 않습니다.',
    recording_other:
      '기록 중이거나 아직 전송되지 않은 운행 {{count}}건은 포함되지 않습니다.',
    gaps: '계기판 사이에 기록되지 않은 거리가 {{distance}} 있습니다. 미기록 거리로 합산되어 업무사용비율이 낮아집니다.',
    overlaps_one: '앞 운행과 계기판 값이 겹치는 운행이 {{count}}건 있습니다.',
    overlaps_other: '앞 운행과 계기판 값이 겹치는 운행이 {{count}}건 있습니다.',
    review: '확인',
    submit: '엑셀로 내보내기',
  },
  settlement: {
    export: '정산서 내보내기',
    total: '{{month}} 정산 금액',
    formula: '업무 {{distance}} × {{rate}}',
    commute: '출퇴근 {{distance}}',
    byDriver: '기사별 정산',
    exclusion: '출퇴근·개인 운행 제외',
    driver: '기사',
    rate: 'km당 단가',
    amount: '정산 금액',
    remarks: '확인할 운행',
    edited_one: '수정 {{count}}건',
    edited_other: '수정 {{count}}건',
    overlapping_one: '겹침 {{count}}건',
    overlapping_other: '겹침 {{count}}건',
    empty: '이 달에는 정산할 운행이 없습니다',
    emptyMessage: '업무 운행은 km당 {{rate}}으로 여기에 자동 정산됩니다.',
    openTripLog: '운행 기록 보기',
    changeRate: '단가 변경',
    drawerTitle: '이번 달 유류비 정산 예정',
  },
};

export const reportsErrors = {
  noVehicleToExport: '내보낼 차량이 없습니다. 먼저 차량을 등록해 주세요.',
};
