import {MapView} from '@/shared/map/MapView';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {useCallableQuery} from '@/shared/query/useCallableQuery';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import type {Position} from '@domain/geo/position';
import RouteOff from 'lucide-react-native/icons/route-off';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

function TrackMap({path}: {path: Position[]}): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  if (path.length === 0) {
    return (
      <EmptyState
        icon={RouteOff}
        title={t('tripLog.track.empty')}
        message={t('tripLog.track.emptyMessage')}
      />
    );
  }
  return (
    <MapView
      className="flex-1"
      padding={{bottom: insets.bottom}}
      polylines={[{id: 'track', positions: path, color: colors.brand}]}
      markers={[
        {
          id: 'start',
          kind: 'trackStart',
          position: path[0],
          label: t('tripLog.track.start'),
        },
        {
          id: 'end',
          kind: 'trackEnd',
          position: path[path.length - 1],
          label: t('tripLog.track.end'),
        },
      ]}
    />
  );
}

export function TripTrackScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [{tripId}] = useScreenParams('TripTrack');
  const trackQuery = useCallableQuery('getTripTrack', {tripId});
  return (
    <Screen title={t('tripLog.track.title')}>
      <QueryView
        query={trackQuery}
        skeleton={
          <View className="flex-1 justify-center bg-control">
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.brandText}
            />
          </View>
        }>
        {({path}) => <TrackMap path={path} />}
      </QueryView>
    </Screen>
  );
}
