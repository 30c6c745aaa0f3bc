export const privacy = {
  title: 'Location privacy',
  consentTitle: 'Share your location?',
  consentMessage: 'Your company can see your location while you work.',
  agree: 'I agree',
  decline: 'Continue without sharing',
  declineHint:
    'Without it you can still complete stops and enter trips by hand. You can change this in Settings.',
  granted: 'Agreed',
  notGranted: 'Not agreed',
  grantedStatus: 'You agreed to location collection',
  notGrantedStatus: 'Your location is not collected',
  notGrantedMessage: 'Recording trips automatically needs your consent.',
  disclosure: {
    what: {
      title: 'What the company sees',
      message:
        'Your current position and the tracks of your trips. Marking a trip as personal deletes its track.',
    },
    when: {
      title: 'When it is collected',
      message:
        'Only while a trip is recording, or until you finish an assigned route, even when the app is closed or not in use.',
    },
    who: {
      title: 'Who sees it, and why',
      message:
        'Admins and managers of {{companyName}}, to run deliveries and keep the vehicle log.',
    },
    control: {
      title: 'Your control',
      message:
        'Tracks are encrypted and kept for 90 days. You can pause sharing, withdraw consent and see who looked, at any time.',
    },
  },
  withdrawal: {
    action: 'Withdraw consent',
    title: 'Withdraw your consent?',
    message:
      'Sharing and automatic recording stop. Your tracks, live position, and learned places and purposes are deleted. The rows of the vehicle log stay.',
    confirm: 'Withdraw',
    done: 'Your location data was deleted',
  },
  accessLog: {
    title: 'Who viewed my location',
    emptyMessage:
      'Each view of the live map or of one of your tracks is listed here for a year.',
    empty: 'Nobody viewed it in this month',
    types: {liveMap: 'Live position', track: 'Trip track'},
  },
};
