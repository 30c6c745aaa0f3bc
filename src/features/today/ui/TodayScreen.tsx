import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDriverDay} from '../model/useDriverDay';
import {TripBar} from '../trip/TripBar';
import {DoubleTapGuard} from './DoubleTapGuard';
import {NoRoute} from './NoRoute';
import {RouteView} from './RouteView';
import {SharingBadge} from './SharingBadge';

export function TodayScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dayQuery = useDriverDay();

  return (
    <Screen title={t('navigation.sections.today')} actions={<SharingBadge />}>
      <View className="flex-1 overflow-hidden">
        <QueryView query={dayQuery}>
          {({currentRoutes, upcomingRoute}) =>
            currentRoutes.length > 0 ? (
              <RouteView routes={currentRoutes} />
            ) : (
              <NoRoute upcomingRoute={upcomingRoute} />
            )
          }
        </QueryView>
      </View>
      <TripBar />
      <DoubleTapGuard />
    </Screen>
  );
}
