import {memoizeUntilRejected} from '@/shared/lib/memoizeUntilRejected';
import type {ClockAdapter} from '@/shared/platform/phoneAdapters';
import type {GpsFix} from '@domain/model/track';
import type {Vehicle} from '@domain/model/vehicle';
import {MS_PER_MINUTE, type EpochMs} from '@domain/time/units';
import {filterGpsFix, finishTrack} from '@domain/tracking/trackFilter';
import pLimit from 'p-limit';
import type {DraftStorage} from './draftStorage';
import type {RecordingState} from './recordingState';
import {
  applyTrackUpdate,
  canResume,
  createTripDraft,
  toEndedTrip,
  toRecording,
  type TripDraft,
} from './tripDraft';
import {
  buildChunkRequests,
  buildEndRequests,
  buildStartRequest,
  isChunkDue,
} from './tripRequests';

/** A parked vehicle adds no points, but recovery needs the time of its last fix. */
const MAX_SAVE_INTERVAL_MS = MS_PER_MINUTE;

interface RecorderDependencies {
  storage: DraftStorage;
  clock: ClockAdapter;
  isOnline(): boolean;
  /** Resolves once `canUploadPoints` knows the member's choice. */
  waitForMember(): Promise<unknown>;
  canUploadPoints(): boolean;
  onChange(changes: Partial<RecordingState>): void;
}

/** Records one user's trips. Calls take effect in order, and a repeated Start or Stop does nothing. */
export interface TripRecorder {
  /** Resumes or finishes the stored trip. It runs at launch, and a later call repeats it only if that failed. */
  restoreTrip(): Promise<void>;
  /** `startTrip` and `stopTrip` reject, and change nothing, if storage fails. */
  startTrip(vehicle: Vehicle): Promise<void>;
  stopTrip(): Promise<void>;
  addFix(fix: GpsFix): Promise<void>;
  handleTick(): Promise<void>;
}

export function createTripRecorder({
  storage,
  clock,
  isOnline,
  waitForMember,
  canUploadPoints,
  onChange,
}: RecorderDependencies): TripRecorder {
  const runExclusive = pLimit(1);
  let currentDraft: TripDraft | null = null;
  let savedAt: EpochMs = 0;

  function setDraft(
    draft: TripDraft | null,
    changes?: Partial<RecordingState>,
  ): void {
    currentDraft = draft;
    onChange({
      recording: draft && toRecording(draft, clock.getTime()),
      ...changes,
    });
  }

  /** After a failure the points stay in memory, and the next write includes them. */
  async function saveProgress(draft: TripDraft): Promise<void> {
    const requests = isChunkDue(draft, clock.getTime(), isOnline())
      ? buildChunkRequests(draft)
      : [];
    const savedDraft =
      requests.length > 0 ? {...draft, unqueuedPoints: []} : draft;
    try {
      await storage.saveDraft(savedDraft, requests);
      savedAt = clock.getTime();
      setDraft(savedDraft, {hasStorageFailure: false});
    } catch {
      setDraft(draft, {hasStorageFailure: true});
    }
  }

  async function endTrip(
    draft: TripDraft,
    stoppedAt: EpochMs,
    canUpload: boolean,
  ): Promise<void> {
    const finalDraft = applyTrackUpdate(
      draft,
      finishTrack(draft.track, stoppedAt),
      canUpload,
    );
    const endedTrip = toEndedTrip(finalDraft, stoppedAt);
    await storage.deleteDraft(
      finalDraft,
      buildEndRequests(finalDraft, endedTrip),
    );
    setDraft(null, {lastEndedTrip: endedTrip, hasStorageFailure: false});
  }

  const restoreTrip = memoizeUntilRejected(async () => {
    await waitForMember();
    const {draft, lastVehicleId} = await storage.load();
    onChange({lastVehicleId, hasStorageFailure: false});
    if (!draft || canResume(draft, clock.getTime())) {
      setDraft(draft);
    } else {
      // The last fix is from the earlier process, so the choice at that time applies.
      const couldUpload = draft.destination !== null;
      await endTrip(
        {...draft, track: {...draft.track, hasSignalGap: true}},
        draft.track.lastFixAt,
        couldUpload,
      );
    }
  });

  runExclusive(restoreTrip).then(
    () => onChange({isRestored: true}),
    () => onChange({isRestored: true, hasStorageFailure: true}),
  );

  return {
    restoreTrip: () => runExclusive(restoreTrip),

    startTrip: vehicle =>
      runExclusive(async () => {
        // A stored trip that could not be read at launch must not be overwritten.
        await restoreTrip();
        if (!currentDraft) {
          const draft = createTripDraft(vehicle, clock.getTime());
          await storage.saveDraft(draft, [buildStartRequest(draft.identity)]);
          setDraft(draft, {
            lastVehicleId: vehicle.id,
            hasStorageFailure: false,
          });
        }
      }),

    stopTrip: () =>
      runExclusive(async () => {
        if (currentDraft) {
          await endTrip(currentDraft, clock.getTime(), canUploadPoints());
        }
      }),

    addFix: fix =>
      runExclusive(async () => {
        if (!currentDraft) {
          return;
        }
        const update = filterGpsFix(currentDraft.track, fix);
        const draft = applyTrackUpdate(currentDraft, update, canUploadPoints());
        return update.acceptedPoints.length > 0
          ? saveProgress(draft)
          : setDraft(draft);
      }),

    handleTick: () =>
      runExclusive(() =>
        currentDraft && clock.getTime() - savedAt >= MAX_SAVE_INTERVAL_MS
          ? saveProgress(currentDraft)
          : setDraft(currentDraft),
      ),
  };
}
