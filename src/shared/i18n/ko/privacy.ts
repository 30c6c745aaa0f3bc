export const privacy = {
  title: '위치 정보 보호',
  consentTitle: '위치 정보 수집 동의',
  consentMessage: '일하는 동안 회사가 내 위치를 볼 수 있습니다.',
  agree: '동의하기',
  decline: '동의하지 않고 계속',
  declineHint:
    '동의하지 않아도 배송을 처리하고 운행을 직접 입력할 수 있습니다. 설정에서 언제든 바꿀 수 있습니다.',
  granted: '동의함',
  notGranted: '동의 안 함',
  grantedStatus: '위치 정보 수집에 동의했습니다',
  notGrantedStatus: '위치 정보를 수집하지 않습니다',
  notGrantedMessage: '운행을 자동으로 기록하려면 동의가 필요합니다.',
  disclosure: {
    what: {
      title: '회사가 보는 정보',
      message:
        '현재 위치와 운행 경로입니다. 개인 운행으로 표시하면 그 경로는 삭제됩니다.',
    },
    when: {
      title: '수집하는 때',
      message:
        '운행을 기록하는 동안, 그리고 배정된 배송을 마칠 때까지만 수집합니다. 앱을 닫았거나 쓰지 않을 때도 계속됩니다.',
    },
    who: {
      title: '보는 사람과 목적',
      message:
        '{{companyName}}의 관리자와 배차 담당이 배송 관리와 운행기록부 작성을 위해 봅니다.',
    },
    control: {
      title: '보관과 내 권리',
      message:
        '경로는 암호화해 90일간 보관합니다. 언제든 공유를 멈추거나 동의를 철회하고, 누가 봤는지 확인할 수 있습니다.',
    },
  },
  withdrawal: {
    action: '동의 철회',
    title: '동의를 철회할까요?',
    message:
      '위치 공유와 자동 기록이 멈추고, 저장된 경로와 현재 위치, 학습한 장소와 운행 목적이 삭제됩니다. 운행기록부의 각 행은 남습니다.',
    confirm: '철회하고 삭제',
    done: '위치 정보를 삭제했습니다',
  },
  accessLog: {
    title: '내 위치를 본 사람',
    emptyMessage: '실시간 위치나 운행 경로를 열람하면 여기에 1년간 기록됩니다.',
    empty: '이 달에는 열람 기록이 없습니다',
    types: {liveMap: '실시간 위치', track: '운행 경로'},
  },
};
