import {reconnectFirestore} from '@/shared/connection/connectionService';
import {setLogLevel} from 'firebase/firestore';

// The Firestore emulator sometimes corrupts a gRPC listen stream, which only Node clients use
// (github.com/firebase/firebase-tools/issues/8654). The SDK logs this error and then waits a minute.
const CORRUPT_STREAM_TEXT = 'Received message larger than max';

const firestoreInstances = new Set();
const printError = console.error;

setLogLevel('error');
console.error = (...args) => {
  const [source, message] = args.map(String);
  // Firestore's other errors are failed connections, which the offline tests cause on purpose.
  if (!source.includes('@firebase/firestore')) {
    printError(...args);
  } else if (message.includes(CORRUPT_STREAM_TEXT)) {
    firestoreInstances.forEach(firestore =>
      reconnectFirestore(firestore).catch(console.warn),
    );
  }
};

/** Reconnects `firestore` at once after a corrupt stream, until the returned function is called. */
export function recoverCorruptStreams(firestore) {
  firestoreInstances.add(firestore);
  return () => firestoreInstances.delete(firestore);
}
