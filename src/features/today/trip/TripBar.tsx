import {BottomBar} from '@/shared/ui/BottomBar';
import {useRecording} from '@/tracking/useTrackingState';
import {RecordingControls} from './RecordingControls';
import {StartControls} from './StartControls';
import {TripNotice} from './TripNotice';

export function TripBar(): React.JSX.Element {
  const recording = useRecording();
  return (
    <BottomBar>
      <TripNotice />
      {recording ? (
        <RecordingControls recording={recording} />
      ) : (
        <StartControls />
      )}
    </BottomBar>
  );
}
