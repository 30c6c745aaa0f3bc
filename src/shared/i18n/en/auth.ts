export const auth = {
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  newPasswordHint: 'Use {{min}} or more characters.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signedInAs: 'Signed in as {{email}}',
  wrongCredentials: 'Wrong e-mail or password',
  tooManyAttempts: 'Too many attempts. Wait a few minutes and try again.',
  forgotPassword: 'Forgot your password?',
  backToSignIn: 'Back to sign-in',
  invitedHint: 'Invited by a company? Open the link that your admin sent.',
  openApp: 'Open the app',
  signUp: {
    question: 'New here?',
    open: 'Register your company',
    title: 'Create an admin account',
    message: 'Your company’s details come next.',
    submit: 'Create account',
    hasAccount: 'Already have an account?',
  },
  reset: {
    title: 'Reset your password',
    message: 'We will e-mail you a link to choose a new one.',
    submit: 'Send reset link',
    sentTitle: 'Check your inbox',
    sentMessage:
      'If {{email}} has an account, a reset link is on its way. Check your spam folder too.',
  },
  invite: {
    title: 'Gilog invite',
    greeting: '{{name}}, you are invited to join as {{role}}.',
    failed: 'Could not open this invite',
    leave: 'Continue to Gilog',
    notNow: 'Not now',
    newAccountHint: 'You will sign in with this address.',
    existingAccountHint: 'This address has an account. Enter its password.',
    join: 'Accept invite',
    signInAndJoin: 'Sign in and accept',
    joinAsCurrentUser: 'Accept with this account',
    currentAccount: 'You are signed in',
    otherAddress: 'This invite was sent to {{email}}.',
    useOtherAccount: 'Use another account',
    hasApp: 'Have the app?',
    joined: 'You joined {{companyName}}',
  },
  unreachable: {
    title: 'Cannot connect',
    action: 'Check your connection',
    message:
      'You are still signed in. Your company loads as soon as the server can be reached.',
  },
  deactivated: {
    title: 'Account deactivated',
    returnTitle: 'To use it again',
    returnMessage:
      'Ask your company’s admin to reactivate you. Your trip records are kept.',
    moveTitle: 'To join another company',
    moveMessage:
      'Delete this account, then open the new company’s invite link.',
  },
  phoneRequired: {
    title: 'Continue on your phone',
    membership: 'You are a driver at {{companyName}}.',
    action: 'Sign in to the Gilog app',
    message:
      'Your deliveries and trips are in the phone app. Install it and sign in with the same e-mail and password.',
  },
  deletion: {
    title: 'Delete account',
    removedTitle: 'What is deleted',
    removedMessage:
      'Your login, your profile, all your location data such as tracks, and anything not yet synced. This cannot be undone.',
    keptTitle: 'What the company keeps',
    keptMessage:
      'The rows of the tax vehicle log (name, date, distance and purpose) and delivery results.',
    adminWarning:
      'If you are the last member, nobody can open the company’s records again. Export the vehicle log first.',
    submit: 'Delete permanently',
    done: 'Your account was deleted',
  },
};
