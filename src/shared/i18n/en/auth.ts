export const auth = {
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  wrongCredentials: 'Wrong e-mail or password',
};

export const authValidation = {};
