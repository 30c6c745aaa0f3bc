export const reports = {
  exported: 'Created {{fileName}}',
  unsynced_one:
    '{{count}} trip on this device has not synced yet and is not included.',
  unsynced_other:
    '{{count}} trips on this device have not synced yet and are not included.',
  tripExport: {
    title: 'Export',
    formName: 'Business passenger car log',
    formDescription:
      'The tax authority’s form as an Excel file, one sheet per vehicle.',
    period: 'Period',
    periodModes: {month: 'One month', range: 'Several months'},
    firstMonth: 'From',
    lastMonth: 'To',
    rangeHint: 'Up to {{max}} months.',
    vehicle: 'Vehicle',
    allVehicles: 'All vehicles',
    tripCount: 'Trips',
    tripCountValue: '{{value}}',
    totalDistance: 'Total distance',
    businessUse: 'Business use',
    noTrips: 'There are no trips in this period. The form will be blank.',
    partial:
      'This export is partial: it has only your own trips. A manager can export the whole log.',
    recording_one:
      '{{count}} trip is still recording or has not synced, and is not included.',
    recording_other:
      '{{count}} trips are still recording or have not synced, and are not included.',
    gaps: '{{distance}} between odometer readings has no trip. It is exported as unrecorded and lowers the business use.',
    overlaps_one: 'The readings of {{count}} trip overlap the trip before it.',
    overlaps_other:
      'The readings of {{count}} trips overlap the trip before them.',
    review: 'Review',
    submit: 'Export to Excel',
  },
  settlement: {
    export: 'Export settlement',
    total: 'Total for {{month}}',
    formula: 'Business {{distance}} × {{rate}}',
    commute: 'Commute {{distance}}',
    byDriver: 'By driver',
    exclusion: 'Commute and personal excluded',
    driver: 'Driver',
    rate: 'Rate per km',
    amount: 'Amount',
    remarks: 'To check',
    edited_one: '{{count}} edited',
    edited_other: '{{count}} edited',
    overlapping_one: '{{count}} overlap',
    overlapping_other: '{{count}} overlaps',
    empty: 'No trips to settle this month',
    emptyMessage:
      'Business trips are settled here automatically at {{rate}} per km.',
    openTripLog: 'Open the trip log',
    changeRate: 'Change rate',
    drawerTitle: 'Fuel settlement this month',
  },
};

export const reportsErrors = {
  noVehicleToExport: 'There is no vehicle to export. Add a vehicle first.',
};
