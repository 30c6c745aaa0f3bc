export const settings = {
  profile: 'My profile',
  nameHint: 'Shown to your managers and on trips that you record from now on.',
  groups: {
    company: 'Company',
    location: 'Location and permissions',
    app: 'App',
    account: 'Account',
  },
  language: 'Language',
  languages: {ko: '한국어', en: 'English'},
  theme: 'Theme',
  themes: {system: 'System', light: 'Light', dark: 'Dark'},
  navigationApp: 'Navigation app',
  noNavigationApp: 'Not chosen',
  permissions: {
    location: 'Location access',
    notifications: 'Notifications',
    battery: 'Battery use',
    fix: 'Fix',
    fixLabel: 'Fix: {{title}}',
    allowed: {
      location: 'Always',
      notifications: 'Allowed',
      battery: 'Unrestricted',
    },
    issues: {
      locationDenied: 'Not allowed, so trips cannot be recorded.',
      locationDisabled: 'Location is turned off on this phone.',
      locationApproximate: 'An approximate location cannot measure distance.',
      backgroundDenied: 'Allowed only while you use the app.',
      notificationsDenied:
        'Off, so the status-bar control and route notices are hidden.',
      batteryOptimized: 'Battery optimisation can interrupt a recording.',
    },
  },
  signOut: {
    title: 'Sign out?',
    message: 'You will need your e-mail and password to sign in again.',
    recording: 'A trip is recording. Signing out ends it.',
    unsynced:
      'Some records have not synced. They stay on this device and sync when you sign in again.',
  },
  licenses: {
    title: 'Licences',
    mapData: 'Map data',
    placeData: 'Place data',
    font: 'Font',
    libraries: 'Open-source libraries',
  },
};
