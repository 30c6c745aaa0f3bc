import {Notice} from '@/shared/ui/Notice';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {useUnsyncedTripCount} from '../model/useUnsyncedTripCount';

export function UnsyncedTripsNotice(): React.JSX.Element | null {
  const {t} = useTranslation();
  const count = useUnsyncedTripCount();
  return count > 0 ? (
    <Notice
      tone="warning"
      icon={CloudUpload}
      message={t('reports.unsynced', {count})}
    />
  ) : null;
}
