export const dispatch = {
  autoDispatch: '자동 배차',
  publish: '배차 확정',
  undo: '되돌리기',
  running: '가장 짧은 경로를 찾고 있습니다',
  openLiveMap: '실시간 위치 보기',
  unassigned: '미배차',
  formerMember: '탈퇴한 기사',
  nextDayTime: '익일 {{time}}',
  orderCount_one: '{{count, number}}건',
  orderCount_other: '{{count, number}}건',
  stopCount_one: '{{count, number}}곳',
  stopCount_other: '{{count, number}}곳',
  statistics: {
    draft: '배차안',
    published: '배차 완료',
    working: '근무 기사',
    distance: '예상 거리',
    orders: '{{value, number}}건',
    drivers: '{{value, number}}명',
  },
  toasts: {
    published: '배차를 확정하고 기사에게 알렸습니다',
    discarded: '배차안을 삭제했습니다',
  },
  notices: {
    excluded_one: '위치가 없는 주문 {{count, number}}건은 제외됩니다',
    excluded_other: '위치가 없는 주문 {{count, number}}건은 제외됩니다',
    fix: '수정',
    offDuty: '휴무인 {{name}} 기사에게 남은 배송이 있습니다',
    move: '옮기기',
    notInDraft_one: '주문 {{count, number}}건이 배차안에서 빠져 있습니다',
    notInDraft_other: '주문 {{count, number}}건이 배차안에서 빠져 있습니다',
    pastDate: '지난 날짜의 주문은 오늘로 옮긴 뒤 배차해 주세요',
    review: '주문 보기',
    unpublished: '배차를 확정해야 변경 내용이 기사에게 전달됩니다',
  },
  noOrders: {
    title: '배차할 주문이 없습니다',
    message: '주문을 등록하면 기사별로 고르게 나눠 드립니다.',
    action: '주문 등록',
  },
  noDrivers: {
    title: '배차할 기사가 없습니다',
    invite: '기사 관리',
    choose: '근무 설정',
  },
  settings: {
    title: '근무 기사와 출발 시각',
    departureTime: '출발 시각',
    departureHint: '이 시각이 지났으면 지금 출발하는 것으로 계산합니다.',
    publishedDepartureHint:
      '이미 확정한 경로에는 배차를 바꿔 다시 확정할 때 적용됩니다.',
    workingToday: '오늘 근무',
    workingOn: '{{date}} 근무',
    switchLabel: '{{name}} 근무',
  },
  route: {
    status: {
      draft: '배차안',
      changed: '변경됨',
      published: '확정',
      started: '배송 중',
      done: '완료',
      offDuty: '휴무',
    },
    endTime: '{{time}} 종료',
    lateCount: '지연 {{value, number}}',
    empty: '배송지를 이 기사에게 끌어다 놓으세요',
    moveAll: '{{name}}의 남은 배송 모두 옮기기',
    assignAll: '미배차 주문 모두 배정하기',
  },
  stop: {
    early: '대기',
    late: '지연',
    lateBy: '{{minutes, number}}분 지연',
    pickup: '상차',
    pickupMessage: '출발지에 들러 물건을 실은 뒤 배송합니다.',
    status: {delivered: '완료', failed: '실패'},
    completedMessage: '처리가 끝난 배송은 옮길 수 없습니다.',
    driver: '기사',
    sequence: '{{name}} · {{seq, number}}번째',
    eta: '도착 예정',
    window: '희망 시간',
    moveToDriver: '다른 기사에게 옮기기',
    assignToDriver: '기사에게 배정',
    moveEarlier: '순서 앞으로',
    moveLater: '순서 뒤로',
    unassign: '배차에서 빼기',
  },
  move: {
    title: '옮길 기사 선택',
    message_one: '배송지 {{count, number}}곳을 옮기고 순서를 다시 정합니다.',
    message_other: '배송지 {{count, number}}곳을 옮기고 순서를 다시 정합니다.',
    distance: '경로에서 {{distance}}',
    unassignHint: '자동 배차로 근무 기사에게 고르게 나눌 수 있습니다',
  },
  discard: {
    action: '배차안 삭제',
    title: '배차안을 삭제할까요?',
    message:
      '확정하지 않은 변경 내용이 모두 사라집니다. 주문과 이미 확정한 배차는 그대로 남습니다.',
    confirm: '삭제',
  },
};

export const dispatchErrors = {
  noActiveDrivers: '배차할 기사가 없습니다. 근무할 기사를 선택해 주세요.',
  noReadyOrders: '배차할 주문이 없습니다.',
  dispatchOrderLimit:
    '자동 배차는 한 번에 주문 {{limit, number}}건까지 할 수 있습니다.',
  dispatchDriverLimit:
    '자동 배차는 기사 {{limit, number}}명까지 할 수 있습니다. 근무 기사를 줄여 주세요.',
  draftChanged:
    '그사이 배차안이 바뀌었습니다. 최신 내용을 확인하고 다시 시도해 주세요.',
  draftAlreadyPublished:
    '{{name}} 님이 먼저 배차를 확정했습니다. 확정된 경로를 확인해 주세요.',
  draftOrderEdited:
    '배차안을 만든 뒤 ‘{{label}}’ 주문이 수정되었습니다. 자동 배차를 다시 실행해 주세요.',
  draftOrderRemoved:
    '‘{{label}}’ 주문이 삭제되었거나 날짜가 바뀌었습니다. 배차에서 빼거나 자동 배차를 다시 실행해 주세요.',
  driverDeactivated:
    '{{name}} 기사가 비활성화되었습니다. 다른 기사에게 옮기거나 자동 배차를 다시 실행해 주세요.',
  driverDeleted:
    '배차안의 기사 한 명이 탈퇴했습니다. 자동 배차를 다시 실행해 주세요.',
  stopNotMovable: '이미 처리되었거나 변경된 배송이라 옮길 수 없습니다.',
  nothingToUndo: '되돌릴 변경이 없습니다.',
  noDraft: '확정할 배차안이 없습니다.',
};
