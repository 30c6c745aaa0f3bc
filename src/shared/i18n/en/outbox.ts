export const outbox = {
  badge: '{{pendingCount}} pending',
  delayed: 'Sending your changes',
  refused: 'Some changes could not be sent',
  title: 'Waiting to be sent',
  message:
    'These are saved on this device and retried automatically until they are sent.',
  empty: 'Everything has been sent.',
  waitingForConnection: 'No connection',
  sending: 'Sending',
  rejected: 'Refused',
  storageFailed:
    'This could not be saved on your device. Check its free storage and try again.',
  discard: {
    action: 'Discard',
    title: 'Discard without sending?',
    message: '{{item}} will never reach the server. You cannot undo this.',
  },
  operations: {
    startTrip: 'Trip start',
    uploadTrackChunk: 'Trip path',
    finishTrip: 'Recorded trip',
    discardTrip: 'Cancelled trip',
    addTrip: 'Added trip',
    editTrip: 'Trip edit',
    deleteTrip: 'Trip deletion',
    startRoute: 'Route start',
    setStopResult: 'Delivery result',
    finishDay: 'End of day',
  },
};
