export const tracking = {
  start: 'Start trip',
  stop: 'Stop trip',
  recordingVehicle: 'Recording · {{plate}}',
  searchingSignal: 'Searching for GPS',
  discarded: 'Trips under 0.1 km are not saved',
  discardedWithoutSignal:
    'There was no GPS signal, so the trip was not saved. Add it in the Trip log.',
  vehicle: {
    label: 'Vehicle',
    choose: 'Choose vehicle',
    empty:
      'There are no vehicles yet. You can record trips once an admin has added one.',
  },
  consent: {
    title: 'Recording needs your consent',
    message:
      'To record trips automatically, agree to location collection. Without it you can still enter trips by hand in the Trip log.',
    confirm: 'Review',
  },
  otherPhone: {
    notice: 'A trip is recording on another phone',
    action: 'Details',
    title: 'Recording on another phone',
    message:
      'This trip started on {{startedAt}}. Stop it on that phone. If you cannot use that phone, clear the trip here to start a new one.',
    confirm: 'Clear trip',
  },
  summary: {
    title: 'Trip saved',
    duration: 'Duration',
    odometer: 'Odometer after',
    purposeHint: 'You can also change it later in the Trip log.',
    offlineHint:
      'The trip is sent once you are online. Unless you choose now, it gets the purpose you last set for this route.',
    edit: 'Edit trip',
  },
  continue: 'Continue',
  openSettings: 'Open settings',
  recordInForeground: 'Record with the app open',
  issues: {
    locationDisabled: {
      title: 'Turn on location',
      message:
        'Location is switched off on this phone, so the distance cannot be measured.',
      notice: 'Location is off, so no distance is recorded',
    },
    locationDenied: {
      title: 'Allow location access',
      message:
        'Gilog uses your location to measure the distance you drive. During a trip it does so even when the app is closed or not in use.',
      notice: 'Location access is off, so no distance is recorded',
    },
    locationApproximate: {
      title: 'Allow precise location',
      message:
        'An approximate location is too rough to measure distance. Turn on “Precise location”.',
      notice: 'Precise location is off, so no distance is recorded',
    },
    backgroundDenied: {
      title: 'Allow location “Always”',
      message:
        'To keep recording while the screen is off or you use a navigation app, set location access to “Always” in the settings.',
      notice: 'Keep the app open while recording',
    },
    storageFailure: {
      title: 'The trip is not being saved',
      notice: 'Nothing can be saved on this phone. Free up some storage.',
    },
    idle: {
      title: 'Still driving?',
      notice:
        'You have not moved for 30 minutes. If you have arrived, stop the trip.',
    },
  },
  notification: {
    idleTitle: 'Ready to drive',
    idleBody: 'Start the trip when you set off',
    sharingTitle: 'Sharing location',
    sharing: 'Your company can see your location',
    notSharing: 'Your location is not shared with your company',
  },
  channels: {status: 'Trip status', messages: 'Route and trip alerts'},
};
