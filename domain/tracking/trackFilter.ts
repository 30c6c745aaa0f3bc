import {computeDistanceKm} from '../geo/position';
import type {GpsFix, TrackPoint} from '../model/track';
import {MS_PER_SECOND, type EpochMs} from '../time/units';
import {
  areInconsistent,
  exceedsMaxSpeed,
  isAccurate,
  isMoving,
  isOutlier,
  isSampleDue,
  isWithinNoise,
} from './fixRules';
import {
  hasMovedWithoutSignal,
  hasUnmeasuredDrive,
  isLongOutage,
} from './signalGap';

/** For about this long after a cold start, a provider can report a cached or Wi-Fi position as accurate. */
const WARM_UP_MS = 30 * MS_PER_SECOND;

/** All that the filter remembers. It is JSON of constant size, so a trip can resume from it. */
export interface TrackState {
  distanceKm: number;
  hasSignalGap: boolean;
  firstPoint: TrackPoint | null;
  lastPoint: TrackPoint | null;
  /** The newest accurate fix. Only the next one shows whether it is an outlier. */
  unverifiedFix: GpsFix | null;
  lastVerifiedFix: GpsFix | null;
  /** The oldest and the newest fix of any accuracy. */
  firstFix: GpsFix | null;
  lastFix: GpsFix | null;
  /** The time of `lastFix`, or of the start. */
  lastFixAt: EpochMs;
}

export interface TrackUpdate {
  track: TrackState;
  acceptedPoints: TrackPoint[];
}

export function startTrack(startedAt: EpochMs): TrackState {
  return {
    distanceKm: 0,
    hasSignalGap: false,
    firstPoint: null,
    lastPoint: null,
    unverifiedFix: null,
    lastVerifiedFix: null,
    firstFix: null,
    lastFix: null,
    lastFixAt: startedAt,
  };
}

function acceptNothing(track: TrackState): TrackUpdate {
  return {track, acceptedPoints: []};
}

function acceptPoint(
  track: TrackState,
  lastPoint: TrackPoint,
  point: TrackPoint,
): TrackUpdate {
  return {
    track: {
      ...track,
      lastPoint: point,
      distanceKm: track.distanceKm + computeDistanceKm(lastPoint, point),
    },
    // The first point can be replaced until the vehicle has left it.
    acceptedPoints: track.distanceKm === 0 ? [lastPoint, point] : [point],
  };
}

function sampleVerifiedFix(track: TrackState, fix: GpsFix): TrackUpdate {
  const {lastPoint} = track;
  if (!lastPoint) {
    return acceptNothing({...track, firstPoint: fix, lastPoint: fix});
  }
  const isAccepted =
    isSampleDue(lastPoint, fix) && !isWithinNoise(lastPoint, fix);
  return isAccepted ? acceptPoint(track, lastPoint, fix) : acceptNothing(track);
}

function contradictsFirstFixes(
  track: TrackState,
  previousFix: GpsFix,
  fix: GpsFix,
): boolean {
  const firstPoint = track.firstPoint ?? previousFix;
  return (
    track.distanceKm === 0 &&
    previousFix.timestampMs - firstPoint.timestampMs < WARM_UP_MS &&
    areInconsistent(previousFix, fix)
  );
}

function isPlausible(
  {lastPoint, lastVerifiedFix}: TrackState,
  fix: GpsFix,
  nextFix: GpsFix | null,
): boolean {
  if (!lastPoint || !lastVerifiedFix) {
    return true;
  }
  const contradictsNeighbours = nextFix
    ? isOutlier(lastVerifiedFix, fix, nextFix)
    : areInconsistent(lastVerifiedFix, fix);
  return !contradictsNeighbours && !exceedsMaxSpeed(lastPoint, fix);
}

function addAccurateFix(track: TrackState, fix: GpsFix): TrackUpdate {
  const {unverifiedFix} = track;
  const nextTrack = {...track, unverifiedFix: fix};
  if (!unverifiedFix || contradictsFirstFixes(track, unverifiedFix, fix)) {
    return acceptNothing({
      ...nextTrack,
      firstPoint: null,
      lastPoint: null,
      lastVerifiedFix: null,
    });
  }
  if (!isPlausible(track, unverifiedFix, fix)) {
    return acceptNothing(nextTrack);
  }
  return sampleVerifiedFix(
    {...nextTrack, lastVerifiedFix: unverifiedFix},
    unverifiedFix,
  );
}

function followsSignalGap(
  {firstFix, unverifiedFix, lastFixAt}: TrackState,
  fix: GpsFix,
): boolean {
  if (isLongOutage(unverifiedFix, fix.timestampMs - lastFixAt)) {
    return true;
  }
  return unverifiedFix
    ? hasMovedWithoutSignal(unverifiedFix, fix)
    : hasUnmeasuredDrive(firstFix, fix);
}

/** Applies one reading. A fix that is older than the start, or not newer than the last one, changes nothing. */
export function filterGpsFix(track: TrackState, fix: GpsFix): TrackUpdate {
  const {unverifiedFix, lastFixAt} = track;
  if (
    fix.timestampMs < lastFixAt ||
    fix.timestampMs === unverifiedFix?.timestampMs
  ) {
    return acceptNothing(track);
  }
  const nextTrack = {
    ...track,
    firstFix: track.firstFix ?? fix,
    lastFix: fix,
    lastFixAt: fix.timestampMs,
    hasSignalGap: track.hasSignalGap || followsSignalGap(track, fix),
  };
  return isAccurate(fix)
    ? addAccurateFix(nextTrack, fix)
    : acceptNothing(nextTrack);
}

/** Adds the distance from the last sample to the last plausible fix. */
export function finishTrack(track: TrackState, endedAt: EpochMs): TrackUpdate {
  const {lastPoint, lastVerifiedFix, unverifiedFix} = track;
  const nextTrack = {
    ...track,
    hasSignalGap:
      track.hasSignalGap ||
      isLongOutage(unverifiedFix, endedAt - track.lastFixAt) ||
      hasUnmeasuredDrive(unverifiedFix, track.lastFix),
  };
  if (!lastPoint || !lastVerifiedFix || !unverifiedFix) {
    return acceptNothing(nextTrack);
  }
  const finalFix = isPlausible(track, unverifiedFix, null)
    ? unverifiedFix
    : lastVerifiedFix;
  const endsInMotion =
    track.distanceKm > 0 &&
    isMoving(finalFix) &&
    finalFix.timestampMs > lastPoint.timestampMs;
  return endsInMotion
    ? acceptPoint(nextTrack, lastPoint, finalFix)
    : sampleVerifiedFix(nextTrack, finalFix);
}
