export const common = {
  appName: 'Gilog',
  tagline: 'From dispatch to the vehicle log, on one phone',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  clearField: 'Clear {{label}}',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  saved: 'Saved',
  select: 'Select',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  offline: 'Offline – showing last data',
  loadFailed: 'Could not load this',
  crash: {
    title: 'Gilog ran into a problem',
    message:
      'Your records are safe. If it happens again, restart the app or reload the page.',
  },
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  today: 'Today',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  formats: {
    krw: '₩{{amount}}',
    date: 'ddd, MMM D',
    fullDate: 'ddd, MMM D, YYYY',
    month: 'MMMM YYYY',
  },
  roles: {driver: 'Driver', manager: 'Manager', admin: 'Admin'},
  purposes: {business: 'Business', commute: 'Commute', personal: 'Personal'},
  navigationApps: {
    kakao: 'Kakao Map',
    naver: 'Naver Map',
    tmap: 'TMAP',
    system: 'Default map app',
  },
};

export const navigation = {
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  menu: 'Menu',
  groups: {deliveries: 'Deliveries', trips: 'Trips', company: 'Company'},
  sections: {
    today: 'Today',
    dispatch: 'Dispatch',
    orders: 'Orders',
    liveMap: 'Live map',
    tripLog: 'Trip log',
    fuelSettlement: 'Fuel settlement',
    vehicles: 'Vehicles',
    members: 'Drivers',
    settings: 'Settings',
  },
};

export const commonErrors = {
  unauthenticated: 'Your sign-in has expired. Sign in again.',
  permissionDenied: 'You do not have permission to do this.',
  memberInactive: 'Your account has been deactivated. Ask your admin.',
  invalidRequest:
    'Some of the details are not valid. Check them and try again.',
  notFound: 'This item no longer exists.',
  unavailable:
    'Could not reach the server. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',
};

export const commonValidation = {
  required: 'This is required.',
  invalid: 'Check this value.',
  number: 'Enter a number, such as 10,000.5.',
  integer: 'Enter a whole number.',
  oneDecimal: 'Use at most one decimal place.',
  email: 'Enter an e-mail address, such as name@example.com.',
  date: 'Enter a valid date.',
  minLength: 'Enter at least {{min, number}} characters.',
  maxLength: 'Enter at most {{max, number}} characters.',
  min: 'Enter {{min, number}} or more.',
  max: 'Enter {{max, number}} or less.',
};
