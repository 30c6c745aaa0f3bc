import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Notice} from '@/shared/ui/Notice';
import Route from 'lucide-react-native/icons/route';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {Fleet} from '../model/useLiveMapScreen';

export function FleetNotices({fleet}: {fleet: Fleet}): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  const {store, retry} = fleet.livePositions;
  const hasError = useStore(store, state => state.hasError);

  return (
    <>
      {hasError && (
        <Notice
          message={t('liveMap.positionsUnavailable')}
          action={{title: t('common.retry'), onPress: retry}}
          className="mb-2"
        />
      )}
      {fleet.entries.every(entry => !entry.route) && (
        <Notice
          tone="brand"
          icon={Route}
          message={t('liveMap.noRoutes')}
          action={{
            title: t('liveMap.openDispatch'),
            onPress: () => openScreen('Dispatch'),
          }}
          className="mb-2"
        />
      )}
    </>
  );
}
