export const auth = {
  email: '이메일',
  password: '비밀번호',
  newPassword: '새 비밀번호',
  newPasswordHint: '{{min}}자 이상으로 정해 주세요.',
  signIn: '로그인',
  signOut: '로그아웃',
  signedInAs: '로그인 계정: {{email}}',
  wrongCredentials: '이메일 또는 비밀번호가 올바르지 않습니다',
  tooManyAttempts: '시도가 너무 많았습니다. 잠시 후 다시 시도해 주세요.',
  forgotPassword: '비밀번호를 잊으셨나요?',
  backToSignIn: '로그인으로 돌아가기',
  invitedHint: '초대를 받으셨다면 관리자가 보낸 링크를 열어 주세요.',
  openApp: '앱에서 열기',
  signUp: {
    question: '처음이신가요?',
    open: '회사 등록하기',
    title: '관리자 계정 만들기',
    message: '계정을 만든 뒤 회사 정보를 입력합니다.',
    submit: '계정 만들기',
    hasAccount: '이미 계정이 있으신가요?',
  },
  reset: {
    title: '비밀번호 재설정',
    message: '재설정 링크를 이메일로 보내 드립니다.',
    submit: '재설정 링크 받기',
    sentTitle: '메일함을 확인해 주세요',
    sentMessage:
      '{{email}} 계정이 있다면 곧 재설정 링크가 도착합니다. 보이지 않으면 스팸함도 확인해 주세요.',
  },
  invite: {
    title: '길로그 초대',
    greeting: '{{name}} 님을 {{role}} 역할로 초대합니다.',
    failed: '초대를 열 수 없습니다',
    leave: '처음 화면으로',
    notNow: '나중에 하기',
    newAccountHint: '앞으로 이 주소로 로그인합니다.',
    existingAccountHint:
      '이미 가입한 주소입니다. 쓰던 비밀번호를 입력해 주세요.',
    join: '초대 수락하기',
    signInAndJoin: '로그인하고 수락하기',
    joinAsCurrentUser: '이 계정으로 수락하기',
    currentAccount: '현재 로그인한 계정',
    otherAddress: '이 초대는 {{email}} 앞으로 보낸 것입니다.',
    useOtherAccount: '다른 계정 사용하기',
    hasApp: '앱을 설치하셨나요?',
    joined: '{{companyName}}에 합류했습니다',
  },
  unreachable: {
    title: '연결할 수 없습니다',
    action: '인터넷 연결을 확인해 주세요',
    message:
      '로그인은 그대로 유지됩니다. 서버에 연결되면 회사 정보를 불러옵니다.',
  },
  deactivated: {
    title: '비활성화된 계정입니다',
    returnTitle: '다시 사용하려면',
    returnMessage:
      '회사 관리자에게 활성화를 요청해 주세요. 운행 기록은 그대로 남아 있습니다.',
    moveTitle: '다른 회사에서 쓰려면',
    moveMessage: '이 계정을 삭제한 뒤 새 회사의 초대 링크를 열어 주세요.',
  },
  phoneRequired: {
    title: '휴대폰 앱을 열어 주세요',
    membership: '{{companyName}}의 기사로 등록되어 있습니다.',
    action: '길로그 앱에서 로그인하기',
    message:
      '배송 목록과 운행 기록은 휴대폰 앱에 있습니다. 앱을 설치하고 같은 이메일과 비밀번호로 로그인해 주세요.',
  },
  deletion: {
    title: '계정 삭제',
    removedTitle: '삭제되는 정보',
    removedMessage:
      '로그인 계정, 프로필, 이동 경로 등 모든 위치 정보와 아직 전송하지 못한 기록입니다. 되돌릴 수 없습니다.',
    keptTitle: '회사에 남는 정보',
    keptMessage:
      '세무 증빙용 운행기록부의 각 행(이름, 날짜, 거리, 목적)과 배송 결과입니다.',
    adminWarning:
      '마지막 구성원이 계정을 삭제하면 회사 기록을 다시 열 수 없습니다. 운행기록부를 먼저 내보내 주세요.',
    submit: '영구 삭제',
    done: '계정을 삭제했습니다',
  },
};
