export const orders = {
  statuses: {
    new: 'Locating',
    needs_location: 'Needs location',
    ready: 'Ready',
    assigned: 'Assigned',
    delivered: 'Delivered',
    failed: 'Failed',
  },
  fields: {
    label: 'Recipient',
    address: 'Address',
    addressDetail: 'Address line 2',
    province: 'Province or city',
    district: 'District',
    phoneNumber: 'Phone',
    alternatePhoneNumber: 'Other phone',
    instructions: 'Instructions',
    serviceDate: 'Delivery date',
    timeWindow: 'Time window',
    windowStart: 'Earliest time',
    windowEnd: 'Latest time',
    externalOrderId: 'Order number',
    driver: 'Driver',
    status: 'Status',
  },
  window: {from: 'After {{time}}', until: 'By {{time}}'},
  list: {
    search: 'Search orders',
    searchPlaceholder: 'Name, address, phone, driver',
    closeSearch: 'Close search',
    all: 'All',
    empty: 'No orders for this date',
    emptyMessage:
      'Paste a list or choose a spreadsheet to add them all at once.',
    noMatch: 'No orders match',
    showAll: 'Show all orders',
    overdue_one: '{{count, number}} unfinished order from an earlier day',
    overdue_other: '{{count, number}} unfinished orders from earlier days',
    bulkActions: 'Change listed orders',
    bulkMessage_one:
      'This applies to the {{count, number}} undelivered order in the list.',
    bulkMessage_other:
      'This applies to the {{count, number}} undelivered orders in the list.',
  },
  form: {
    add: 'Add order',
    addAnother: 'Add another',
    edit: 'Edit order',
    added: 'Order added',
    labelPlaceholder: 'Name or business',
    addressPlaceholder: 'e.g. 서울 중구 세종대로 110, 3층',
    optional: 'Optional',
    assignedNotice:
      'This order is on a route, and its driver gets your changes at once. A new date, or an address that cannot be found, takes it off the route.',
  },
  detail: {
    title: 'Order details',
    missing: 'This order was deleted or does not exist',
    openList: 'Order list',
    timeline: 'Timeline',
    failReason: 'Reason: {{failReason}}',
  },
  events: {
    created: 'Order created',
    assigned: 'Assigned to a driver',
    unassigned: 'Taken off the route',
    delivered: 'Delivery completed',
    failed: 'Delivery failed',
    reopened: 'Result undone',
    rescheduled: 'Rescheduled',
  },
  deletion: {
    action: 'Delete order',
    title_one: 'Delete {{count, number}} order?',
    title_other: 'Delete {{count, number}} orders?',
    message: 'This cannot be undone.',
    assignedMessage:
      'An assigned order leaves its route, and the driver is notified. This cannot be undone.',
    done_one: '{{count, number}} order deleted',
    done_other: '{{count, number}} orders deleted',
  },
  rescheduling: {
    action: 'Reschedule',
    moveToToday: 'Move to today',
    title_one: 'Reschedule {{count, number}} order',
    title_other: 'Reschedule {{count, number}} orders',
    message:
      'A rescheduled order leaves its route, keeps its timeline and can be dispatched again on this date.',
    confirm: 'Move',
    done: 'Moved to {{date}}',
  },
  location: {
    title: 'Set location',
    progress: 'Finding addresses',
    count_one: '{{count, number}} order needs a location',
    count_other: '{{count, number}} orders need a location',
    unavailable_one: 'Address search failed for {{count, number}} order',
    unavailable_other: 'Address search failed for {{count, number}} orders',
    failures: {
      notFound: 'Address not found',
      approximate: 'Only the area was found',
      unavailable: 'Address search is unavailable',
    },
    message:
      '“{{address}}” needs a location before it can be dispatched. Correct the address or pick it on the map.',
    correctAddress: 'Fix address',
    correctAddressHint: 'Include the road and the building number.',
    pickOnMap: 'Pick on map',
    movePin: 'Move pin',
    search: 'Search again',
    remaining: '{{value, number}} left',
    skip: 'Skip',
    saved: 'Location saved, also for later orders to this address',
    finished: 'No orders need a location',
  },
  import: {
    title: 'Import orders',
    open: 'Paste or import',
    paste: 'Paste orders',
    pasteHint:
      'Write one “name, address” per line, or paste cells copied from Excel.',
    pastePlaceholder:
      'Jane Kim, 서울 중구 세종대로 110\nFlorist, 152 Teheran-ro, Gangnam-gu',
    chooseFile: 'Choose an Excel or CSV file',
    fileHint:
      'Smart Store, Coupang, Cafe24 and CJ sheets work as they are. Up to {{maxRowCount, number}} rows and {{maxSizeMb}} MB.',
    preview: 'Preview',
    changeSource: 'Edit input',
    orderCount_one: '{{count, number}} order',
    orderCount_other: '{{count, number}} orders',
    summary: 'To deliver on {{date}}',
    errorCount: 'Rows left out for errors: {{value, number}}',
    importedCount: 'Already imported: {{value, number}}',
    mergedCount: 'Item rows merged: {{value, number}}',
    sheet: 'Sheet',
    sheetHint: 'The file has several sheets. Only this one is imported.',
    skipOtherDates_one: 'Skip {{count, number}} order for another date',
    skipOtherDates_other: 'Skip {{count, number}} orders for other dates',
    otherDatesHint: 'Import the same list again with that date to add them.',
    otherDate: 'For another date: {{dateText}}',
    skipDuplicates_one: 'Skip {{count, number}} likely duplicate',
    skipDuplicates_other: 'Skip {{count, number}} likely duplicates',
    duplicatesHint: 'The recipient and address are the same.',
    table: {
      row: 'Row',
      details: 'Phone, time and instructions',
      remark: 'To check',
    },
    rowNumber: 'Row {{rowNumber}}',
    saving: 'Adding orders',
    submit_one: 'Add {{count, number}} order',
    submit_other: 'Add {{count, number}} orders',
    done_one: '{{count, number}} order added',
    done_other: '{{count, number}} orders added',
    duplicates: {
      alreadyImported: 'Skipped: this order number was already imported.',
      existingOrder: 'This date already has the same order.',
      repeatedRow: 'Same as row {{rowNumber}}.',
    },
    rowErrors: {
      missingLabel: 'The recipient is missing.',
      missingAddress: 'The address is missing.',
      labelIsAddress:
        'The recipient is an address. Write “name, address” with a comma.',
      invalidPhoneNumber:
        'The phone number is unreadable. Write it like 010-1234-5678.',
      invalidTimeWindow:
        'The time window is unreadable. Write it like 09:00-12:00.',
      ambiguousTime: 'Say whether the time is am or pm.',
      reversedTimeWindow: 'The time window ends before it starts.',
      textTooLong:
        'A value is too long. A recipient can have {{label}} characters, an address {{address}} and instructions {{instructions, number}}.',
      extraCells:
        'The row has more cells than the header. Put text with commas in double quotes.',
      unrecognizedHeader: 'Left out, because it looks like a header.',
    },
    columns: {
      title: 'Columns',
      message:
        'Choose the column for each field. Recipient and address are required.',
      inferred:
        'The columns were guessed from their content. Check that they are right.',
      name: 'Column {{letters}}',
      unused: 'Not used',
      apply: 'Apply',
    },
  },
};

export const ordersErrors = {
  orderDelivered:
    'The order for “{{label}}” is already delivered and cannot be changed.',
  addressNotFound:
    'The exact location was not found. Correct the address again or pick it on the map.',
  geocoderUnavailable:
    'Address search is unavailable. Try again later or pick the location on the map.',
  importEmpty: 'This is empty. Check that it contains orders.',
  importTooLarge: 'The limit is {{maxSizeMb}} MB. Import the orders in parts.',
  workbookTooLarge:
    'The file is over {{maxSizeMb}} MB when unpacked. Copy only the orders into a new file.',
  tooManyRows:
    'A sheet or list can have up to {{maxRowCount, number}} rows. Import the orders in parts.',
  lineTooLong:
    'Row {{rowNumber}} has over {{maxLength, number}} characters. Write one order per line.',
  unbalancedQuote:
    'Row {{rowNumber}} has an unmatched double quote ("). Remove or close it.',
  fileCorrupt:
    'The file is damaged, or is not an Excel or CSV file. Download it again.',
  filePasswordProtected:
    'The file is password-protected. Save it in Excel without the password, or copy its cells and paste them here.',
  legacyWorkbook:
    'This is an old Excel format (.xls). Save it in Excel as .xlsx, or copy its cells and paste them here.',
};

export const ordersValidation = {
  phoneNumber: 'Check the phone number, such as 010-1234-5678.',
  windowOrder: 'It cannot be before the earliest time.',
};
