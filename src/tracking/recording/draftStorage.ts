import type {OutboxRequest} from '@/shared/outbox/outboxOperation';
import type {UserRecords} from '@/shared/outbox/userStorage';
import type {Services} from '@/shared/services/createServices';
import type {TrackPoint} from '@domain/model/track';
import {range, sortBy} from 'es-toolkit';
import type {TripIdentity} from './recordingState';
import type {TripDraft} from './tripDraft';

const HEADER_NAME = 'recording/header';
const POINT_NAME_PREFIX = 'recording/point/';

interface HeaderRecord {
  lastVehicleId: string;
  draft: Omit<TripDraft, 'unqueuedPoints'> | null;
  /** Point records from this index on are left over from an earlier chunk. */
  pointCount: number;
}

interface PointRecord {
  index: number;
  point: TrackPoint;
}

/** Stores a draft as a header and one record per point, so a write does not grow with the trip. */
export interface DraftStorage {
  load(): Promise<{draft: TripDraft | null; lastVehicleId: string | null}>;
  /** `saveDraft` and `deleteDraft` queue `requests` in the same write. */
  saveDraft(draft: TripDraft, requests: OutboxRequest[]): Promise<void>;
  deleteDraft(draft: TripDraft, requests: OutboxRequest[]): Promise<void>;
}

export function createDraftStorage(
  {outbox, getUserStorage}: Services,
  ownerUid: string,
): DraftStorage {
  const userStorage = getUserStorage(ownerUid);
  let storedPoints: TrackPoint[] = [];
  let pointRecordCount = 0;

  function buildChangedRecords({
    unqueuedPoints,
    ...draft
  }: TripDraft): UserRecords {
    const header: HeaderRecord = {
      lastVehicleId: draft.identity.vehicleId,
      draft,
      pointCount: unqueuedPoints.length,
    };
    const records: UserRecords = {[HEADER_NAME]: header};
    unqueuedPoints.forEach((point, index) => {
      if (point !== storedPoints[index]) {
        records[POINT_NAME_PREFIX + index] = {
          index,
          point,
        } satisfies PointRecord;
      }
    });
    return records;
  }

  function enqueueRequests(
    {startedAt}: TripIdentity,
    requests: OutboxRequest[],
    records: UserRecords,
  ): Promise<void> {
    return outbox.enqueueWithRecords(
      ownerUid,
      requests.map(request => ({...request, recordingStartedAt: startedAt})),
      records,
    );
  }

  return {
    async load() {
      const header = (
        await userStorage.readRecords<HeaderRecord>(HEADER_NAME)
      ).at(0);
      const pointRecords =
        await userStorage.readRecords<PointRecord>(POINT_NAME_PREFIX);
      pointRecordCount = pointRecords.length;
      storedPoints = sortBy(pointRecords, ['index'])
        .filter(record => record.index < (header?.pointCount ?? 0))
        .map(record => record.point);
      return {
        draft: header?.draft
          ? {...header.draft, unqueuedPoints: storedPoints}
          : null,
        lastVehicleId: header?.lastVehicleId ?? null,
      };
    },

    async saveDraft(draft, requests) {
      const records = buildChangedRecords(draft);
      await (requests.length > 0
        ? enqueueRequests(draft.identity, requests, records)
        : userStorage.writeRecords(records));
      storedPoints = draft.unqueuedPoints;
      pointRecordCount = Math.max(pointRecordCount, storedPoints.length);
    },

    async deleteDraft({identity}, requests) {
      const header: HeaderRecord = {
        lastVehicleId: identity.vehicleId,
        draft: null,
        pointCount: 0,
      };
      await enqueueRequests(identity, requests, {[HEADER_NAME]: header});
      // The trip is saved by now. If this fails, the end of the next trip removes the records.
      await userStorage
        .removeRecords(
          range(pointRecordCount).map(index => POINT_NAME_PREFIX + index),
        )
        .catch(console.warn);
    },
  };
}
