import {BottomBar} from '@/shared/ui/BottomBar';
import {useRecording} from '@/tracking/useTrackingState';
import {useDoubleTapGuard} from '../model/useDoubleTapGuard';
import {RecordingControls} from './RecordingControls';
import {StartControls} from './StartControls';
import {TripNotice} from './TripNotice';

export function TripBar(): React.JSX.Element {
  const recording = useRecording();
  const isSwitching = useDoubleTapGuard(recording?.tripId);
  return (
    <BottomBar>
      <TripNotice />
      {recording ? (
        <RecordingControls recording={recording} isSwitching={isSwitching} />
      ) : (
        <StartControls isSwitching={isSwitching} />
      )}
    </BottomBar>
  );
}
