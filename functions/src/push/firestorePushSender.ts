import {MS_PER_DAY} from '@domain/time/units';
import {getFirestore} from 'firebase-admin/firestore';
import {getCollection} from '../database/database';
import type {PushSender} from './pushSender';

const NOTIFICATION_TTL_MS = 7 * MS_PER_DAY;

/** Stores each message as a `notifications` document, which the driver's app listens for. */
export const firestorePushSender: PushSender = {
  async sendMessages(messages) {
    const createdAt = Date.now();
    const batch = getFirestore().batch();
    for (const message of messages) {
      const reference = getCollection('notifications').doc();
      batch.create(reference, {
        ...message,
        id: reference.id,
        createdAt,
        expiresAt: createdAt + NOTIFICATION_TTL_MS,
      });
    }
    await batch.commit();
  },
};
