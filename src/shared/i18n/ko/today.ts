export const today = {
  empty: {
    title: '오늘 배송이 없습니다',
    message:
      '배차가 확정되면 배송지가 바로 표시됩니다. 운행 기록은 언제든 시작할 수 있습니다.',
    upcoming_one: '{{date}} {{time}} 출발 · {{count}}곳',
    upcoming_other: '{{date}} {{time}} 출발 · {{count}}곳',
  },
  routeDate: '배송일',
  progress: '{{completedCount}} / {{totalCount}} 완료',
  remainingDistance: '남은 거리 약 {{distance}}',
  stopsLeft_one: '{{count}}곳 남음',
  stopsLeft_other: '{{count}}곳 남음',
  completedStops: '처리한 배송지',
  stop: {
    navigate: '길안내',
    delivered: '배송 완료',
    failed: '실패',
    undo: '되돌리기',
    call: '{{phoneNumber}} 전화 걸기',
    copyAddress: '주소 복사',
    addressCopied: '주소를 복사했습니다',
    callUnavailable: '이 기기에서는 {{phoneNumber}} 번호로 전화할 수 없습니다.',
    eta: '도착 예정 {{time}}',
    late: '지연 예상',
    lateEta: '지연 · 도착 예정 {{time}}',
    pickup: '출발지에서 상차 후 배송',
    awaitingSync: '전송 대기',
    times: {
      pending: '{{time}} 예정',
      delivered: '{{time}} 완료',
      failed: '{{time}} 실패',
    },
    recorded: {
      delivered: '{{label}} 배송 완료',
      failed: '{{label}} 실패 처리',
    },
  },
  failure: {
    title: '배송하지 못한 이유',
    presets: {
      absent: '부재',
      refused: '수취 거부',
      wrongAddress: '주소 오류',
      noAccess: '출입 불가',
      damaged: '상품 파손',
    },
    presetsLabel: '자주 쓰는 사유',
    reason: '사유',
    placeholder: '위에서 고르거나 직접 입력',
    confirm: '실패로 처리',
  },
  navigationApp: {
    title: '길안내 앱 선택',
    message: '선택한 앱을 기억합니다. 설정에서 바꿀 수 있습니다.',
    unavailable:
      '{{app}} 앱을 열지 못했습니다. 설치하거나 다른 앱을 선택해 주세요.',
  },
  summary: {
    title: '오늘 배송을 마쳤습니다',
    thanks: '오늘도 수고하셨습니다.',
    workTime: '배송 시간',
  },
  finishDay: {
    action: '오늘 업무 마치기',
    title: '오늘 업무를 마칠까요?',
    message_one:
      '남은 배송지 {{count}}곳은 배차 담당자에게 돌아가며, 되돌릴 수 없습니다.',
    message_other:
      '남은 배송지 {{count}}곳은 배차 담당자에게 돌아가며, 되돌릴 수 없습니다.',
    tripContinues:
      '운행은 계속 기록되며, 운행을 종료하면 위치 공유도 끝납니다.',
    confirm: '마치기',
    done: '업무를 마쳤습니다',
  },
  sharing: {
    statuses: {
      sharing: '위치 공유 중',
      paused: '공유 일시 중지',
      noConsent: '위치 공유 안 함',
      noPermission: '위치 꺼짐',
      offDuty: '위치 공유 안 함',
    },
    messages: {
      sharing:
        '회사에서 내 위치를 볼 수 있습니다. 배송을 마치고 운행을 종료하면 공유도 자동으로 끝납니다.',
      paused:
        '다시 시작할 때까지 회사에서 내 위치를 볼 수 없습니다. 주행거리는 계속 기록됩니다.',
      noConsent: '위치 공유에 동의하지 않아 회사에서 내 위치를 볼 수 없습니다.',
      noPermission:
        '이 휴대폰의 위치를 읽을 수 없어 회사에서 내 위치를 볼 수 없습니다.',
      offDuty:
        '지금은 회사에서 내 위치를 볼 수 없습니다. 배송 중이거나 운행 중일 때만 공유합니다.',
    },
    pause: '공유 일시 중지',
    resume: '공유 다시 시작',
    allowLocation: '위치 켜기',
    openPrivacy: '위치 정보 설정',
  },
  notification: {
    routePublished: '새 배송 경로가 도착했습니다',
    routeChanged: '배송 경로가 변경되었습니다',
    body_one: '{{date}} · 남은 배송지 {{count}}곳',
    body_other: '{{date}} · 남은 배송지 {{count}}곳',
  },
};
