export const auth = {
  email: '이메일',
  password: '비밀번호',
  signIn: '로그인',
  wrongCredentials: '이메일 또는 비밀번호가 올바르지 않습니다',
};

export const authValidation = {};
