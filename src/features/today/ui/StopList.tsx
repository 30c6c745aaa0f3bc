import {SectionHeading} from '@/shared/ui/SectionHeading';
import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import type {RouteStop} from '@domain/model/route';
import {partition} from 'es-toolkit';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {StopCommands} from '../model/useRouteView';
import {DaySummary} from './DaySummary';
import {FinishDayButton} from './FinishDayButton';
import {LocationNotice} from './LocationNotice';
import {NextStopCard} from './NextStopCard';
import {RouteProgress} from './RouteProgress';
import {StopRow} from './StopRow';

interface StopListProps extends PropsWithChildren {
  route: RouteWithStops;
  commands: StopCommands;
}

/** Lists the next stop, the other pending stops and then the completed ones, below `children`. */
export function StopList({
  route,
  commands,
  children,
}: StopListProps): React.JSX.Element {
  const {t} = useTranslation();
  const [pendingStops, completedStops] = partition(route.stops, isPending);
  const nextStop = pendingStops.at(0);

  function renderStop(stop: RouteStop): React.JSX.Element {
    return (
      <View className="gap-2 pb-2">
        {stop === completedStops[0] && (
          <SectionHeading title={t('today.completedStops')} />
        )}
        {stop === nextStop ? (
          <NextStopCard stop={stop} commands={commands} />
        ) : (
          <StopRow stop={stop} onPress={commands.showDetails} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      // A new list starts at the top, where the next stop or the summary appears.
      key={`${route.id}/${nextStop?.id}`}
      data={[...pendingStops, ...completedStops]}
      keyExtractor={stop => stop.id}
      renderItem={({item}) => renderStop(item)}
      contentContainerClassName="w-full max-w-2xl self-center px-4 py-3"
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <LocationNotice />
          {children}
          {nextStop ? (
            <RouteProgress route={route} />
          ) : (
            <DaySummary route={route} />
          )}
        </View>
      }
      ListFooterComponent={nextStop && <FinishDayButton routes={[route]} />}
    />
  );
}
