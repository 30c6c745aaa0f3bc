export const settings = {
  profile: '내 정보',
  nameHint: '앞으로 기록하는 운행과 관리자 화면에 표시됩니다.',
  groups: {
    company: '회사',
    location: '위치와 권한',
    app: '앱',
    account: '계정',
  },
  language: '언어',
  languages: {ko: '한국어', en: 'English'},
  theme: '화면 테마',
  themes: {system: '시스템 설정', light: '밝게', dark: '어둡게'},
  navigationApp: '길안내 앱',
  noNavigationApp: '선택 안 함',
  permissions: {
    location: '위치 권한',
    notifications: '알림',
    battery: '배터리 사용',
    fix: '해결',
    fixLabel: '{{title}} 해결',
    allowed: {
      location: '항상 허용',
      notifications: '허용됨',
      battery: '제한 없음',
    },
    issues: {
      locationDenied: '허용하지 않아 운행을 기록할 수 없습니다.',
      locationDisabled: '휴대폰의 위치 기능이 꺼져 있습니다.',
      locationApproximate: '대략적인 위치로는 거리를 잴 수 없습니다.',
      backgroundDenied: '앱을 쓰는 동안만 허용되어 있습니다.',
      notificationsDenied:
        '꺼져 있어 상태 표시줄 버튼과 배차 알림이 보이지 않습니다.',
      batteryOptimized: '배터리 최적화가 운행 기록을 중단할 수 있습니다.',
    },
  },
  signOut: {
    title: '로그아웃할까요?',
    message: '다시 로그인하려면 이메일과 비밀번호가 필요합니다.',
    recording: '운행을 기록하는 중입니다. 로그아웃하면 운행이 종료됩니다.',
    unsynced:
      '아직 전송하지 못한 기록이 있습니다. 이 기기에 보관했다가 다시 로그인하면 전송합니다.',
  },
  licenses: {
    title: '라이선스',
    mapData: '지도 데이터',
    placeData: '장소 데이터',
    font: '글꼴',
    libraries: '오픈소스 라이브러리',
  },
};
