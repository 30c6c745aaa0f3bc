import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {Button} from '@/shared/ui/Button';
import {ListRow} from '@/shared/ui/ListRow';
import {Tag} from '@/shared/ui/Tag';
import {
  findRecordingIssue,
  type PermissionIssue,
} from '@/tracking/permissions/permissionIssues';
import {useTracking} from '@/tracking/TrackingContext';
import {usePermissions} from '@/tracking/useTrackingState';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

const PERMISSION_ICONS = {
  location: MapPin,
  notifications: Bell,
  battery: BatteryMedium,
};

interface PermissionRowProps {
  name: keyof typeof PERMISSION_ICONS;
  issue: PermissionIssue | null;
}

function PermissionRow({name, issue}: PermissionRowProps): React.JSX.Element {
  const {t} = useTranslation();
  const resolution = useAsyncAction(useTracking().permissions.resolveIssue);
  const icon = PERMISSION_ICONS[name];
  const title = t(`settings.permissions.${name}`);

  if (!issue) {
    return (
      <ListRow
        icon={icon}
        title={title}
        trailing={
          <Tag
            tone="success"
            icon={Check}
            text={t(`settings.permissions.allowed.${name}`)}
          />
        }
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      title={title}
      description={t(`settings.permissions.issues.${issue}`)}
      trailing={
        <Button
          title={t('settings.permissions.fix')}
          accessibilityLabel={t('settings.permissions.fixLabel', {title})}
          size="small"
          className="px-4"
          onPress={() => resolution.run(issue)}
        />
      }
    />
  );
}

export function PermissionRows(): React.JSX.Element | null {
  const states = usePermissions();
  if (!states) {
    return null;
  }
  // Only Android has a battery setting to report as unrestricted.
  const hasBatteryRow = states.isBatteryOptimized || Platform.OS === 'android';
  return (
    <>
      <PermissionRow name="location" issue={findRecordingIssue(states)} />
      <PermissionRow
        name="notifications"
        issue={states.areNotificationsEnabled ? null : 'notificationsDenied'}
      />
      {hasBatteryRow && (
        <PermissionRow
          name="battery"
          issue={states.isBatteryOptimized ? 'batteryOptimized' : null}
        />
      )}
    </>
  );
}
