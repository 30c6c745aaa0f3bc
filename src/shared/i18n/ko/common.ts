export const common = {
  appName: '길로그',
  tagline: '배차부터 운행기록부까지, 휴대폰 하나로',
  add: '추가',
  back: '뒤로',
  cancel: '취소',
  clearField: '{{label}} 지우기',
  close: '닫기',
  delete: '삭제',
  done: '완료',
  edit: '수정',
  loading: '불러오는 중',
  retry: '다시 시도',
  save: '저장',
  saved: '저장했습니다',
  select: '선택',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  offline: '오프라인 – 마지막 데이터 표시 중',
  loadFailed: '불러오지 못했습니다',
  crash: {
    title: '화면을 표시하지 못했습니다',
    message:
      '기록은 안전합니다. 계속되면 앱을 다시 열거나 페이지를 새로고침해 주세요.',
  },
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  previousDay: '이전 날',
  nextDay: '다음 날',
  today: '오늘',
  discard: {
    title: '저장하지 않고 나갈까요?',
    message: '입력한 내용이 사라집니다.',
    confirm: '나가기',
    cancel: '계속 입력',
  },
  formats: {
    krw: '{{amount}}원',
    date: 'M월 D일 (dd)',
    fullDate: 'YYYY년 M월 D일 (dd)',
    month: 'YYYY년 M월',
  },
  roles: {driver: '기사', manager: '배차 담당', admin: '관리자'},
  purposes: {business: '업무', commute: '출퇴근', personal: '개인'},
  navigationApps: {
    kakao: '카카오맵',
    naver: '네이버 지도',
    tmap: '티맵',
    system: '기본 지도 앱',
  },
};

export const navigation = {
  openMenu: '메뉴 열기',
  closeMenu: '메뉴 닫기',
  menu: '메뉴',
  groups: {deliveries: '배송', trips: '운행', company: '회사'},
  sections: {
    today: '오늘 배송',
    dispatch: '배차',
    orders: '주문',
    liveMap: '실시간 위치',
    tripLog: '운행 기록',
    fuelSettlement: '유류비 정산',
    vehicles: '차량',
    members: '기사',
    settings: '설정',
  },
};

export const commonErrors = {
  unauthenticated: '로그인이 만료되었습니다. 다시 로그인해 주세요.',
  permissionDenied: '이 작업을 할 권한이 없습니다.',
  memberInactive: '비활성화된 계정입니다. 관리자에게 문의해 주세요.',
  invalidRequest: '올바르지 않은 내용이 있습니다. 확인 후 다시 시도해 주세요.',
  notFound: '이미 삭제되었거나 없는 항목입니다.',
  unavailable:
    '서버에 연결하지 못했습니다. 연결 상태를 확인하고 다시 시도해 주세요.',
  unexpected: '문제가 생겼습니다. 다시 시도해 주세요.',
};

export const commonValidation = {
  required: '필수 항목입니다.',
  invalid: '입력한 값을 확인해 주세요.',
  number: '숫자로 입력해 주세요. 예: 10,000.5',
  integer: '소수점 없이 입력해 주세요.',
  oneDecimal: '소수점 첫째 자리까지만 입력해 주세요.',
  email: '이메일 형식으로 입력해 주세요. 예: name@example.com',
  date: '올바른 날짜를 입력해 주세요.',
  minLength: '{{min, number}}자 이상 입력해 주세요.',
  maxLength: '{{max, number}}자까지 입력할 수 있습니다.',
  min: '{{min, number}} 이상으로 입력해 주세요.',
  max: '{{max, number}} 이하로 입력해 주세요.',
};
