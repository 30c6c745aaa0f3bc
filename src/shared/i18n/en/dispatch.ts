export const dispatch = {
  autoDispatch: 'Auto dispatch',
  publish: 'Publish',
  undo: 'Undo',
  running: 'Finding the shortest routes',
  openLiveMap: 'Open live map',
  unassigned: 'Unassigned',
  formerMember: 'Former driver',
  nextDayTime: '{{time}} +1d',
  orderCount_one: '{{count, number}} order',
  orderCount_other: '{{count, number}} orders',
  stopCount_one: '{{count, number}} stop',
  stopCount_other: '{{count, number}} stops',
  statistics: {
    draft: 'In draft',
    published: 'Assigned',
    working: 'Drivers',
    distance: 'Est. distance',
    orders: '{{value, number}}',
    drivers: '{{value, number}}',
  },
  toasts: {
    published: 'Routes published and drivers notified',
    discarded: 'Draft discarded',
  },
  notices: {
    excluded_one: '{{count, number}} order excluded: no location',
    excluded_other: '{{count, number}} orders excluded: no location',
    fix: 'Fix',
    offDuty: '{{name}} is off but still has stops',
    move: 'Move',
    notInDraft_one: '{{count, number}} order is not in this draft',
    notInDraft_other: '{{count, number}} orders are not in this draft',
    pastDate: 'This date has passed. Move its orders to today',
    review: 'View orders',
    unpublished: 'Drivers get these changes when you publish',
  },
  noOrders: {
    title: 'No orders to dispatch',
    message: 'Add orders, and Auto dispatch shares them evenly among drivers.',
    action: 'Add orders',
  },
  noDrivers: {
    title: 'No active drivers',
    invite: 'Manage drivers',
    choose: 'Choose drivers',
  },
  settings: {
    title: 'Drivers and departure',
    departureTime: 'Departure time',
    departureHint: 'Once this time has passed, ETAs count from now.',
    publishedDepartureHint:
      'A published route keeps its time until you change and publish it again.',
    workingToday: 'Working today',
    workingOn: 'Working on {{date}}',
    switchLabel: '{{name}} is working',
  },
  route: {
    status: {
      draft: 'Draft',
      changed: 'Changed',
      published: 'Published',
      started: 'Under way',
      done: 'Finished',
      offDuty: 'Off',
    },
    endTime: 'ends {{time}}',
    lateCount: '{{value, number}} late',
    empty: 'Drag a stop to this driver',
    moveAll: 'Move the remaining stops of {{name}}',
    assignAll: 'Assign all unassigned orders',
  },
  stop: {
    early: 'Waits',
    late: 'Late',
    lateBy: '{{minutes, number}} min late',
    pickup: 'Pickup',
    pickupMessage: 'The driver first returns to the start to load.',
    status: {delivered: 'Delivered', failed: 'Failed'},
    completedMessage: 'A completed stop cannot be moved.',
    driver: 'Driver',
    sequence: '{{name}} · stop {{seq, number}}',
    eta: 'ETA',
    window: 'Time window',
    moveToDriver: 'Move to driver',
    assignToDriver: 'Assign to driver',
    moveEarlier: 'Earlier',
    moveLater: 'Later',
    unassign: 'Unassign',
  },
  move: {
    title: 'Choose a driver',
    message_one:
      '{{count, number}} stop moves and the routes are re-sequenced.',
    message_other:
      '{{count, number}} stops move and the routes are re-sequenced.',
    distance: '{{distance}} from the route',
    unassignHint: 'Auto dispatch can then share them among working drivers',
  },
  discard: {
    action: 'Discard draft',
    title: 'Discard this draft?',
    message:
      'Every unpublished change is lost. Orders and published routes stay as they are.',
    confirm: 'Discard',
  },
};

export const dispatchErrors = {
  noActiveDrivers: 'No active drivers. Choose who is working.',
  noReadyOrders: 'There are no orders to dispatch.',
  dispatchOrderLimit:
    'Auto dispatch takes at most {{limit, number}} orders at a time.',
  dispatchDriverLimit:
    'Auto dispatch takes at most {{limit, number}} drivers. Switch some off.',
  draftChanged: 'The draft has changed meanwhile. Check it and try again.',
  draftAlreadyPublished:
    '{{name}} has already published. Check the published routes.',
  draftOrderEdited:
    '“{{label}}” was edited after this draft was made. Run Auto dispatch again.',
  draftOrderRemoved:
    '“{{label}}” was deleted or moved to another day. Unassign it or run Auto dispatch again.',
  driverDeactivated:
    '{{name}} has been deactivated. Choose another driver or run Auto dispatch again.',
  driverDeleted:
    'A driver in this draft has deleted their account. Run Auto dispatch again.',
  stopNotMovable: 'This stop was completed or changed, so it cannot be moved.',
  nothingToUndo: 'There is nothing to undo.',
  noDraft: 'There is no draft to publish.',
};
