import type {PermissionStates} from '@/shared/platform/phoneAdapters';
import type {GpsFix} from '@domain/model/track';
import {useStore} from 'zustand';
import type {Recording} from './recording/recordingState';
import {useTracking} from './TrackingContext';

export function useRecording(): Recording | null {
  return useStore(useTracking().recordingStore, state => state.recording);
}

export function useIsRecording(): boolean {
  return useStore(
    useTracking().recordingStore,
    state => state.recording !== null,
  );
}

export function useLatestFix(): GpsFix | null {
  return useStore(useTracking().location.store, state => state.latestFix);
}

/** Returns `null` until the system has answered. */
export function usePermissions(): PermissionStates | null {
  return useStore(useTracking().permissions.store, state => state.states);
}
