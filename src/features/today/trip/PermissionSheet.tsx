import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';
import type {RecordingIssue} from '@/tracking/permissions/permissionIssues';
import {useTracking} from '@/tracking/TrackingContext';
import type {Vehicle} from '@domain/model/vehicle';
import type {LucideIcon} from 'lucide-react-native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const ICONS: Record<RecordingIssue, LucideIcon> = {
  locationDisabled: MapPinOff,
  locationDenied: MapPin,
  locationApproximate: LocateFixed,
  backgroundDenied: MapPin,
};

interface PermissionSheetProps {
  issue: RecordingIssue;
  vehicle: Vehicle;
  onClose(): void;
}

/** Explains a permission before the system asks for it, then continues Start. */
export function PermissionSheet({
  issue,
  vehicle,
  onClose,
}: PermissionSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {controls, permissions} = useTracking();
  const resolution = useAsyncAction(async () => {
    await permissions.resolveIssue(issue);
    await controls.requestStart({vehicle});
  });
  const foregroundStart = useAsyncAction(() =>
    controls.requestStart({vehicle, acceptsForegroundOnly: true}),
  );
  const opensSettings =
    issue === 'locationDisabled' || issue === 'backgroundDenied';

  return (
    <Sheet
      icon={ICONS[issue]}
      title={t(`tracking.issues.${issue}.title`)}
      message={t(`tracking.issues.${issue}.message`)}
      onClose={onClose}>
      <View className="gap-2">
        <Button
          title={t(
            opensSettings ? 'tracking.openSettings' : 'tracking.continue',
          )}
          isLoading={resolution.isRunning}
          onPress={resolution.run}
        />
        {issue === 'backgroundDenied' && (
          <Button
            title={t('tracking.recordInForeground')}
            variant="neutral"
            isLoading={foregroundStart.isRunning}
            onPress={foregroundStart.run}
          />
        )}
      </View>
    </Sheet>
  );
}
