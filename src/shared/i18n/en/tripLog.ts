export const tripLog = {
  add: 'Add trip',
  added: 'Trip added',
  edit: 'Edit trip',
  export: 'Export',
  allVehicles: 'All vehicles',
  allDrivers: 'All drivers',
  empty: 'No trips in this month',
  emptyMessage:
    'A trip appears here once it is started and stopped on a phone. You can add a forgotten one by hand.',
  noMatch: 'No trips match these filters',
  clearFilters: 'Show all',
  notFound: 'Trip not found',
  notFoundMessage: 'It does not exist, or you do not have access to it.',
  openLog: 'Open trip log',
  noVehicle: 'No vehicles yet',
  noVehicleMessage: 'You can add trips once an admin has added a vehicle.',
  personalTrip: 'Personal trip',
  unlabeledTrip: 'No places entered',
  unlabeledEndpoint: 'Unnamed',
  gpsDistance: 'GPS {{distance}}',
  fields: {
    purpose: 'Purpose',
    manualOdometerStartKm: 'Odometer start',
    manualOdometerEndKm: 'Odometer end',
    vehicleId: 'Vehicle',
    startedAt: 'Start time',
    endedAt: 'End time',
    originLabel: 'Origin',
    destLabel: 'Destination',
    note: 'Note',
    driverId: 'Driver',
    date: 'Date',
    distanceKm: 'Distance',
  },
  columns: {
    time: 'Time',
    endpoints: 'From → to',
    vehicleAndDriver: 'Vehicle · driver',
    odometer: 'Odometer (km)',
  },
  marks: {
    pending: 'Pending',
    edited: 'Edited',
    manual: 'By hand',
    signalGap: 'Signal gap',
  },
  summary: {
    total: 'Total distance',
    businessUse: 'Business use',
    unrecorded: 'Unrecorded',
    gaps_one: '{{count}} odometer gap',
    gaps_other: '{{count}} odometer gaps',
    overlaps_one: '{{count}} overlap',
    overlaps_other: '{{count}} overlaps',
    showIssues: 'Review',
  },
  odometerIssues: {
    gap: '{{distance}} unrecorded before this trip',
    overlap: 'Overlaps the previous trip by {{distance}}. Check the readings.',
    excess: '{{distance}} more than the GPS distance',
    addPersonalTrip: 'Add as personal trip',
    confirmTitle: 'Add {{distance}} as a personal trip?',
    confirmMessage:
      'It is added just before this trip. If it was for work, change its purpose and times afterwards.',
  },
  form: {
    purposeHint:
      'If you change it, later trips between these places take the same purpose.',
    personalHint:
      'Saving as personal erases the track and the automatic place names.',
    notePlaceholder: 'Who you visited, or why',
    nextDay: 'Ends the next day',
    entryMode: 'Enter by',
    entryModes: {distance: 'Distance driven', readings: 'Odometer'},
    distanceHint: 'The readings follow from the trips before and after it.',
    currentOdometer: 'Current odometer: {{reading}}',
    vehicleHint: 'Readings that nobody typed will follow this vehicle.',
    signalGap:
      'GPS was lost for part of this trip, so the distance may be too short. Check the odometer.',
    pending: 'Waiting to sync. The readings are provisional until then.',
  },
  reset: {
    action: 'Use automatic readings',
    title: 'Remove the typed readings?',
    message:
      'The readings become {{readings}} km and follow the previous trip again.',
    confirm: 'Remove',
  },
  implausible: {
    title: 'Is this value correct?',
    reading:
      '{{entered}} is far from the expected {{expected}}. Saving it also changes the readings of later trips.',
    distance:
      '{{entered}} is very long for one trip. Saving it also changes the readings of later trips.',
  },
  deletion: {
    action: 'Delete trip',
    title: 'Delete this trip?',
    message:
      'It leaves the vehicle log and fuel settlement, and the odometer is recomputed. If the vehicle really moved, mark the trip as personal instead.',
    done: 'Trip deleted',
    deletedTrip: 'Deleted trip',
    deletedTrips: 'Deleted trips',
    count: '{{tripCount}}',
    notice: 'A deleted trip is not part of the vehicle log or fuel settlement.',
  },
  history: {
    title: 'History',
    actions: {
      add: 'Added by {{name}}',
      edit: 'Edited by {{name}}',
      delete: 'Deleted by {{name}}',
    },
    previousValue: '{{field}} was {{value}}',
    changed: '{{field}} changed',
    loadFailed: 'Could not load the history.',
  },
  track: {
    title: 'Track',
    open: 'Show track',
    start: 'Start',
    end: 'End',
    empty: 'No track is stored',
    emptyMessage:
      'Tracks are kept for 90 days. None is stored for a personal trip, or while location sharing is off.',
  },
};

export const tripLogValidation = {
  odometerEndBelowStart:
    'The end reading must be at least {{odometerStartKm, number(minimumFractionDigits: 1)}} km.',
  tripInFuture: 'This is in the future. Check the date and start time.',
};

export const tripLogErrors = {
  ...tripLogValidation,
  tripEndBeforeStart: 'A trip cannot end before it starts.',
};
