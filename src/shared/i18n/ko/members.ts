export const members = {
  name: '이름',
  role: '역할',
  department: '부서',
  departmentHint: '선택 항목이며, 운행기록부에 인쇄됩니다.',
  defaultVehicle: '기본 차량',
  noVehicle: '지정 안 함',
  self: '{{name}} (나)',
  inactive: '비활성',
  listTitle: '구성원',
  empty: '함께 일할 기사를 초대해 주세요',
  emptyMessage: '기사는 초대 링크를 열고 비밀번호만 정하면 됩니다.',
  roleHints: {
    driver: '휴대폰으로 배송을 처리하고 운행을 기록합니다.',
    manager: '주문과 배차를 맡고, 회사 전체의 위치와 운행 기록을 봅니다.',
    admin: '배차 담당의 권한에 더해 차량, 구성원, 유류비 단가를 관리합니다.',
  },
  startPosition: {
    title: '출발지',
    hint: '차고지가 아닌 지점이나 창고에서 출발할 때 지정합니다.',
    saved: '출발지를 저장했습니다',
    removed: '출발지를 삭제했습니다',
  },
  deactivation: {
    action: '비활성화',
    title: '{{name}} 님을 비활성화할까요?',
    message:
      '앱 사용과 위치 공유가 바로 멈추고, 남은 배송은 미배차 주문으로 돌아갑니다. 운행 기록은 그대로 남습니다.',
    done: '{{name}} 님을 비활성화했습니다',
    notice: '비활성 상태라 앱을 쓸 수 없습니다.',
    undo: '다시 활성화',
    undone: '{{name}} 님을 다시 활성화했습니다',
  },
  invite: {
    add: '기사 초대',
    emailHint: '로그인할 때 쓰는 주소입니다.',
    submit: '초대 링크 만들기',
    listTitle: '수락 대기 중',
    validUntil: '{{date}}까지',
    expired: '만료됨',
    manageMessage:
      '링크는 만들 때 한 번만 보입니다. 새 링크를 만들면 이전 링크는 쓸 수 없습니다.',
    reissue: '새 링크 만들기',
    revoke: '초대 취소',
    revokeTitle: '{{name}} 님의 초대를 취소할까요?',
    revokeMessage: '보낸 링크를 더 이상 쓸 수 없게 됩니다.',
    revoked: '초대를 취소했습니다',
    linkTitle: '{{name}} 님에게 보내 주세요',
    linkMessage:
      '{{dayCount}}일 동안 한 번만 쓸 수 있습니다. 링크가 있으면 누구나 합류할 수 있으니 본인에게만 보내 주세요.',
    share: '링크 공유',
    sendEmail: '이메일',
    copy: '링크 복사',
    copied: '링크를 복사했습니다',
    messageSubject: '[길로그] {{companyName}} 초대',
    messageBody:
      '{{name}} 님, {{companyName}}에서 길로그로 초대합니다. {{dayCount}}일 안에 아래 링크를 열어 주세요.\n\n{{url}}',
    noMailApp: '메일 앱을 열지 못했습니다. 링크를 복사해서 보내 주세요.',
  },
};

export const membersErrors = {
  accountExists:
    '이미 가입한 이메일입니다. 로그인하거나 비밀번호를 재설정해 주세요.',
  emailInCompany:
    '이미 {{name}} 님이 쓰는 이메일입니다. 비활성 상태라면 다시 활성화해 주세요.',
  inviteExpired: '만료된 초대입니다. 관리자에게 새 링크를 요청해 주세요.',
  inviteInvalid:
    '이미 사용했거나 취소된 링크입니다. 수락을 마쳤다면 로그인하고, 아니라면 관리자에게 새 링크를 요청해 주세요.',
  lastAdmin:
    '관리자가 한 명은 있어야 합니다. 먼저 다른 구성원을 관리자로 지정해 주세요.',
};
