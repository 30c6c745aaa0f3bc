export const today = {
  empty: {
    title: 'No deliveries today',
    message:
      'Your stops appear here as soon as a route is published. You can record a trip at any time.',
    upcoming_one: '{{date}}: {{count}} stop, leaving at {{time}}',
    upcoming_other: '{{date}}: {{count}} stops, leaving at {{time}}',
  },
  routeDate: 'Route date',
  progress: '{{completedCount}} / {{totalCount}} done',
  remainingDistance: 'About {{distance}} to go',
  stopsLeft_one: '{{count}} left',
  stopsLeft_other: '{{count}} left',
  completedStops: 'Completed stops',
  stop: {
    navigate: 'Navigate',
    delivered: 'Delivered',
    failed: 'Failed',
    undo: 'Undo',
    call: 'Call {{phoneNumber}}',
    copyAddress: 'Copy address',
    addressCopied: 'Address copied',
    callUnavailable: 'This device cannot call {{phoneNumber}}.',
    eta: 'ETA {{time}}',
    late: 'Late',
    lateEta: 'Late · ETA {{time}}',
    pickup: 'Pick up at the start first',
    awaitingSync: 'Not sent yet',
    times: {
      pending: 'ETA {{time}}',
      delivered: 'Delivered {{time}}',
      failed: 'Failed {{time}}',
    },
    recorded: {
      delivered: '{{label}} delivered',
      failed: '{{label}} marked as failed',
    },
  },
  failure: {
    title: 'Why did it fail?',
    presets: {
      absent: 'Nobody there',
      refused: 'Refused',
      wrongAddress: 'Wrong address',
      noAccess: 'No access',
      damaged: 'Damaged',
    },
    presetsLabel: 'Common reasons',
    reason: 'Reason',
    placeholder: 'Choose above or type your own',
    confirm: 'Mark as failed',
  },
  navigationApp: {
    title: 'Navigate with',
    message: 'Your choice is remembered. You can change it in Settings.',
    unavailable: 'Could not open {{app}}. Install it or choose another app.',
  },
  summary: {
    title: 'Your deliveries are finished',
    thanks: 'Good work today.',
    workTime: 'Time',
  },
  finishDay: {
    action: 'Finish day',
    title: 'Finish your day?',
    message_one:
      '{{count}} stop is still pending. It goes back to the dispatcher, and you cannot undo this.',
    message_other:
      '{{count}} stops are still pending. They go back to the dispatcher, and you cannot undo this.',
    tripContinues:
      'Your trip keeps recording, and location sharing ends when you stop it.',
    confirm: 'Finish',
    done: 'Day finished',
  },
  sharing: {
    statuses: {
      sharing: 'Sharing location',
      paused: 'Sharing paused',
      noConsent: 'Not sharing',
      noPermission: 'Location off',
      offDuty: 'Not sharing',
    },
    messages: {
      sharing:
        'Your company can see where you are. Sharing ends by itself when your route is finished and no trip is recording.',
      paused:
        'Your company cannot see where you are until you resume. Trip distance is still recorded.',
      noConsent:
        'You have not agreed to location sharing, so your company cannot see where you are.',
      noPermission:
        'Gilog cannot read this phone’s location, so your company cannot see where you are.',
      offDuty:
        'Your company cannot see where you are now. Sharing runs only during a route or a trip.',
    },
    pause: 'Pause sharing',
    resume: 'Resume sharing',
    allowLocation: 'Turn on location',
    openPrivacy: 'Location privacy',
  },
  notification: {
    routePublished: 'You have a new route',
    routeChanged: 'Your route has changed',
    body_one: '{{date}} · {{count}} stop to deliver',
    body_other: '{{date}} · {{count}} stops to deliver',
  },
};
