import {useTracking} from '@/tracking/TrackingContext';
import {useIsRecording} from '@/tracking/useTrackingState';
import {countPendingStops} from '@domain/deliveries/progress';
import {useEffect, useState} from 'react';
import {Pressable} from 'react-native';
import {useStore} from 'zustand';
import {useDriverDay} from '../model/useDriverDay';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Covers its parent for DOUBLE_TAP_INTERVAL_MS after it mounts. */
function TapBlocker(): React.JSX.Element | null {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setIsBlocking(false),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return isBlocking ? (
    <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" />
  ) : null;
}

/**
 * Ignores the second tap of a double tap, which would hit another button: Stop replaces Start, the
 * next stop replaces the delivered one, and a sheet's buttons lie over the trip button.
 */
export function DoubleTapGuard(): React.JSX.Element {
  const isRecording = useIsRecording();
  const hasPrompt = useStore(
    useTracking().controls.store,
    state => state.prompt !== null,
  );
  const pendingCount = countPendingStops(
    useDriverDay().data?.currentRoutes ?? [],
  );
  return <TapBlocker key={`${isRecording}/${hasPrompt}/${pendingCount}`} />;
}
