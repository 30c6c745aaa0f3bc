import {useFormatters} from '@/shared/i18n/useFormatters';
import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import Radar from 'lucide-react-native/icons/radar';
import {useTranslation} from 'react-i18next';
import {useLiveMapScreen} from '../model/useLiveMapScreen';
import {PhoneLayout} from './PhoneLayout';
import {WideLayout} from './WideLayout';

function NoDrivers(): React.JSX.Element {
  const {t} = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <EmptyState
      icon={Radar}
      title={t('liveMap.empty.title')}
      message={t('liveMap.empty.message')}>
      <Button
        title={t('liveMap.empty.action')}
        onPress={() => openScreen('Members')}
      />
    </EmptyState>
  );
}

export function LiveMapScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {today, fleetQuery} = useLiveMapScreen();
  const Layout = useIsWideScreen() ? WideLayout : PhoneLayout;

  return (
    <Screen
      title={t('navigation.sections.liveMap')}
      subtitle={formatDate(today)}>
      <QueryView query={fleetQuery}>
        {fleet =>
          fleet.entries.length > 0 ? <Layout fleet={fleet} /> : <NoDrivers />
        }
      </QueryView>
    </Screen>
  );
}
