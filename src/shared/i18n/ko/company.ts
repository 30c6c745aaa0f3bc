export const company = {
  name: '회사명',
  bizRegNo: '사업자등록번호',
  businessEntityType: '사업자 구분',
  businessEntityTypes: {corporation: '법인', soleProprietor: '개인사업자'},
  details: '회사 정보',
  detailsHint: '운행기록부 머리글에 그대로 인쇄됩니다.',
  checksumWarning: {
    title: '사업자등록번호가 맞나요?',
    message:
      '검증 숫자가 맞지 않는 번호입니다. 운행기록부에 인쇄되므로 사업자등록증과 비교해 주세요.',
  },
  setup: {
    title: '회사 등록',
    message: '나중에 설정에서 바꿀 수 있습니다.',
    adminName: '내 이름',
    submit: '회사 만들기',
  },
  fuelRate: {
    title: '유류비 단가',
    hint: '업무용 주행 1 km마다 기사에게 정산하는 금액입니다.',
    unit: '원/km',
    perKm: '{{amount}}/km',
    current: '{{month}} 단가',
    change: '단가 변경',
    month: '적용 월',
    newRate: '새 단가',
    scope: '적용 범위',
    scopes: {onward: '이 달부터', singleMonth: '이 달만'},
    scopeHints: {
      onward:
        '{{month}}부터 모든 달에 적용하고, 그 전 달의 정산은 바뀌지 않습니다.',
      singleMonth: '{{month}} 정산만 바로잡고, 다른 달은 바뀌지 않습니다.',
    },
    history: '단가 이력',
    allMonths: '전체 기간',
    fromMonth: '{{month}}부터',
    untilMonth: '{{month}}까지',
    saved: '유류비 단가를 저장했습니다',
  },
  depot: {
    title: '차고지',
    hint: '출발지를 따로 정하지 않은 기사는 여기서 출발합니다.',
    saved: '차고지를 저장했습니다',
    removed: '차고지를 삭제했습니다',
  },
  position: {
    label: '장소 이름',
    findAddress: '주소 검색',
    address: '주소',
    search: '검색',
    approximate: '근처까지만 찾았습니다. 지도를 움직여 위치를 맞춰 주세요.',
    notSet: '지정 안 함',
    remove: '삭제',
    removeTitle: '이 위치를 삭제할까요?',
    removeMessage: '다음 배차부터 적용되며, 이미 보낸 경로는 바뀌지 않습니다.',
  },
  checklist: {
    title: '첫 배차 준비하기',
    progress: '{{stepCount}}단계 중 {{doneCount}}단계 완료',
    complete: '완료됨',
    dismiss: '준비 목록 숨기기',
    steps: {
      vehicle: '차량 등록하기',
      drivers: '기사 초대하기',
      depot: '차고지 정하기',
      orders: '첫 주문 입력하기',
    },
  },
};

export const companyErrors = {
  alreadyMember:
    '이미 회사에 소속된 계정입니다. 한 계정은 한 회사에만 속할 수 있습니다.',
};

export const companyValidation = {
  bizRegNo: '숫자 10자리를 입력해 주세요. 예: 123-45-67891',
};
