export const company = {
  name: 'Company name',
  bizRegNo: 'Business registration number',
  businessEntityType: 'Business type',
  businessEntityTypes: {
    corporation: 'Corporation',
    soleProprietor: 'Sole proprietor',
  },
  details: 'Company details',
  detailsHint: 'These are printed in the header of the vehicle log.',
  checksumWarning: {
    title: 'Is this number right?',
    message:
      'Its check digit does not match. It is printed on the vehicle log, so compare it with your registration certificate.',
  },
  setup: {
    title: 'Set up your company',
    message: 'You can change these later in Settings.',
    adminName: 'Your name',
    submit: 'Create company',
  },
  fuelRate: {
    title: 'Fuel rate',
    hint: 'What drivers are paid for each business km.',
    unit: '₩/km',
    perKm: '{{amount}}/km',
    current: 'Rate for {{month}}',
    change: 'Change the rate',
    month: 'Month',
    newRate: 'New rate',
    scope: 'Applies to',
    scopes: {onward: 'From this month', singleMonth: 'This month only'},
    scopeHints: {
      onward:
        'Applies to {{month}} and every later month. Earlier months do not change.',
      singleMonth: 'Corrects {{month}}. Other months do not change.',
    },
    history: 'Rate history',
    allMonths: 'All months',
    fromMonth: 'From {{month}}',
    untilMonth: 'Until {{month}}',
    saved: 'Fuel rate saved',
  },
  depot: {
    title: 'Depot',
    hint: 'Routes start here, unless a driver has a start position.',
    saved: 'Depot saved',
    removed: 'Depot removed',
  },
  position: {
    label: 'Place name',
    findAddress: 'Find address',
    address: 'Address',
    search: 'Search',
    approximate: 'Only the area was found. Move the map to the exact spot.',
    notSet: 'Not set',
    remove: 'Remove',
    removeTitle: 'Remove this position?',
    removeMessage:
      'This applies from the next dispatch. Published routes do not change.',
  },
  checklist: {
    title: 'Get ready to dispatch',
    progress: '{{doneCount}} of {{stepCount}} steps complete',
    complete: 'Complete',
    dismiss: 'Hide the checklist',
    steps: {
      vehicle: 'Register a vehicle',
      drivers: 'Invite your drivers',
      depot: 'Set your depot',
      orders: 'Enter your first orders',
    },
  },
};

export const companyErrors = {
  alreadyMember:
    'This account already belongs to a company, and an account can belong to only one.',
};

export const companyValidation = {
  bizRegNo: 'Enter 10 digits, such as 123-45-67891.',
};
