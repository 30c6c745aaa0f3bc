export const tracking = {
  start: '운행 시작',
  stop: '운행 종료',
  recordingVehicle: '기록 중 · {{plate}}',
  searchingSignal: 'GPS 신호 찾는 중',
  discarded: '0.1 km 미만의 운행은 기록하지 않습니다',
  discardedWithoutSignal:
    'GPS 신호가 없어 운행을 기록하지 못했습니다. 운행 기록에서 직접 추가해 주세요.',
  vehicle: {
    label: '운행 차량',
    choose: '차량 선택',
    empty:
      '등록된 차량이 없습니다. 관리자가 차량을 등록하면 운행을 기록할 수 있습니다.',
  },
  consent: {
    title: '위치 수집 동의가 필요합니다',
    message:
      '운행을 자동으로 기록하려면 위치 수집에 동의해 주세요. 동의하지 않아도 운행 기록에서 직접 입력할 수 있습니다.',
    confirm: '내용 보기',
  },
  otherPhone: {
    notice: '다른 휴대폰에서 운행을 기록하고 있습니다',
    action: '자세히',
    title: '다른 휴대폰에서 기록 중',
    message:
      '{{startedAt}}에 시작한 운행입니다. 그 휴대폰에서 운행을 종료해 주세요. 그 휴대폰을 쓸 수 없다면 여기서 해제하고 새 운행을 시작할 수 있습니다.',
    confirm: '기록 해제',
  },
  summary: {
    title: '운행을 저장했습니다',
    duration: '운행 시간',
    odometer: '주행 후 계기판',
    purposeHint: '나중에 운행 기록에서도 바꿀 수 있습니다.',
    offlineHint:
      '연결되면 자동으로 전송됩니다. 목적을 고르지 않으면 같은 구간의 지난 목적이 적용됩니다.',
    edit: '운행 수정',
  },
  continue: '계속',
  openSettings: '설정 열기',
  recordInForeground: '앱을 켜 둔 채로 기록',
  issues: {
    locationDisabled: {
      title: '휴대폰의 위치를 켜 주세요',
      message: '휴대폰의 위치 기능이 꺼져 있어 주행거리를 잴 수 없습니다.',
      notice: '위치가 꺼져 있어 거리가 기록되지 않습니다',
    },
    locationDenied: {
      title: '위치 권한이 필요합니다',
      message:
        '길로그는 주행거리를 재기 위해 위치를 사용합니다. 운행 중에는 앱을 닫거나 사용하지 않을 때에도 위치를 수집합니다.',
      notice: '위치 권한이 없어 거리가 기록되지 않습니다',
    },
    locationApproximate: {
      title: '정확한 위치가 필요합니다',
      message:
        '대략적인 위치는 오차가 커서 주행거리를 잴 수 없습니다. ‘정확한 위치’를 켜 주세요.',
      notice: '정확한 위치가 꺼져 있어 거리가 기록되지 않습니다',
    },
    backgroundDenied: {
      title: '위치를 ‘항상 허용’해 주세요',
      message:
        '화면이 꺼져 있거나 길안내 앱을 쓰는 동안에도 빠짐없이 기록하려면 설정에서 위치 권한을 ‘항상 허용’으로 바꿔야 합니다.',
      notice: '기록하는 동안 앱을 켜 두세요',
    },
    storageFailure: {
      title: '운행을 저장하지 못하고 있습니다',
      notice: '휴대폰에 저장하지 못하고 있습니다. 저장 공간을 확보해 주세요.',
    },
    idle: {
      title: '아직 운행 중인가요?',
      notice: '30분 넘게 움직임이 없습니다. 도착했다면 운행을 종료해 주세요.',
    },
  },
  notification: {
    idleTitle: '운행 대기 중',
    idleBody: '출발할 때 운행 시작을 눌러 주세요',
    sharingTitle: '위치 공유 중',
    sharing: '회사에서 내 위치를 볼 수 있습니다',
    notSharing: '위치는 회사에 공유되지 않습니다',
  },
  channels: {status: '운행 상태', messages: '배차와 운행 알림'},
};
