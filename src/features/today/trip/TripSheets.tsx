import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useTracking} from '@/tracking/TrackingContext';
import {useStore} from 'zustand';
import {ConsentSheet} from './ConsentSheet';
import {OtherPhoneSheet} from './OtherPhoneSheet';
import {PermissionSheet} from './PermissionSheet';
import {TripSummarySheet} from './TripSummarySheet';
import {VehiclePickerSheet} from './VehiclePickerSheet';

/** Shows the prompts of Start and Stop. A notification action can raise one while any screen is open. */
export function TripSheets(): React.JSX.Element | null {
  const {controls} = useTracking();
  const {prompt} = useStore(controls.store);
  const start = useAsyncAction(controls.requestStart);
  const closePrompt = (): void => controls.setPrompt(null);

  if (!prompt) {
    return null;
  }
  switch (prompt.type) {
    case 'consent':
      return <ConsentSheet onClose={closePrompt} />;
    case 'vehicle':
      return (
        <VehiclePickerSheet
          onSelect={vehicle => start.run({vehicle})}
          onClose={closePrompt}
        />
      );
    case 'permission':
      return (
        <PermissionSheet
          issue={prompt.issue}
          vehicle={prompt.vehicle}
          onClose={closePrompt}
        />
      );
    case 'otherPhone':
      return <OtherPhoneSheet trip={prompt.trip} onClose={closePrompt} />;
    case 'summary':
      return <TripSummarySheet endedTrip={prompt.trip} onClose={closePrompt} />;
  }
}
