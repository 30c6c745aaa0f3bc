import type {PushMessage} from '@domain/model/notification';
import {firestorePushSender} from '@functions/push/firestorePushSender';
import type {PushSender} from '@functions/push/pushSender';
import {getFirestore} from 'firebase-admin/firestore';

// The emulator runs functions in several processes, so the record is kept in Firestore.
const RECORD_COLLECTION = 'fakePushMessages';

/** Records each message for tests, then delivers it as production does. */
export const fakePushSender: PushSender = {
  async sendMessages(messages) {
    await Promise.all(
      messages.map(message =>
        getFirestore().collection(RECORD_COLLECTION).add(message),
      ),
    );
    await firestorePushSender.sendMessages(messages);
  },
};

export async function readSentPushMessages(
  companyId: string,
): Promise<PushMessage[]> {
  const snapshot = await getFirestore()
    .collection(RECORD_COLLECTION)
    .where('companyId', '==', companyId)
    .get();
  return snapshot.docs.map(document => document.data() as PushMessage);
}
