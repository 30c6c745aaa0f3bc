import type {LivePosition} from '@domain/model/livePosition';
import {MS_PER_SECOND, type EpochMs} from '@domain/time/units';
import {noop} from 'es-toolkit';
import type {LivePositionDocument} from './livePositionDocument';

const WRITE_INTERVAL_MS = 10 * MS_PER_SECOND;

interface PositionPublisher {
  /** Writes the current position, unless a write is in flight or began within WRITE_INTERVAL_MS. */
  publishIfDue(): void;
  /** Makes the next write due at once. */
  resetInterval(): void;
  /** Deletes the position after any write in flight. Until the next write, a repeat returns the same promise. */
  deletePosition(): Promise<void>;
}

/** `getPosition` returns `null` while there is nothing to share. */
export function createPositionPublisher(
  document: LivePositionDocument,
  getPosition: () => LivePosition | null,
  getTime: () => EpochMs,
): PositionPublisher {
  let lastWriteAt = -Infinity;
  let pendingWrite: Promise<void> | null = null;
  let deletion: Promise<void> | null = null;

  async function writePosition(): Promise<void> {
    // Deletions and transactions use different connections, so a write could overtake the deletion.
    const previousDeletion = deletion;
    deletion = null;
    await previousDeletion;
    // A failed write is not retried, because the next one has a newer position.
    await document.writePosition(getPosition).catch(noop);
    pendingWrite = null;
    publishIfDue();
  }

  function publishIfDue(): void {
    // The absolute value keeps writes going after the device's clock is set back.
    const isDue = Math.abs(getTime() - lastWriteAt) >= WRITE_INTERVAL_MS;
    if (pendingWrite || !isDue || !getPosition()) {
      return;
    }
    lastWriteAt = getTime();
    pendingWrite = writePosition();
  }

  function resetInterval(): void {
    lastWriteAt = -Infinity;
  }

  async function deleteAfterPendingWrite(): Promise<void> {
    await pendingWrite;
    await document.deletePosition();
  }

  return {
    publishIfDue,
    resetInterval,
    deletePosition() {
      resetInterval();
      // Firestore retries it until the session ends. After that, the position expires.
      deletion ??= deleteAfterPendingWrite().catch(noop);
      return deletion;
    },
  };
}
