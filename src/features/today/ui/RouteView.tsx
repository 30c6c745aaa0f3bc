import {useCurrentEtas} from '@/entities/route/model/useCurrentEtas';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Chip} from '@/shared/ui/Chip';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {sortBy} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useRouteView} from '../model/useRouteView';
import {RouteMap} from './RouteMap';
import {RouteSheets} from './RouteSheets';
import {StopList} from './StopList';
import {UndoBar} from './UndoBar';

interface RouteDateChipsProps {
  routes: readonly RouteWithStops[];
  selectedRouteId: string;
  onSelect(routeId: string): void;
}

function RouteDateChips({
  routes,
  selectedRouteId,
  onSelect,
}: RouteDateChipsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  return (
    <View
      role="radiogroup"
      aria-label={t('today.routeDate')}
      className="flex-row flex-wrap gap-x-2">
      {sortBy(routes, ['serviceDate']).map(route => (
        <Chip
          key={route.id}
          text={formatDate(route.serviceDate)}
          isSelected={route.id === selectedRouteId}
          onPress={() => onSelect(route.id)}
        />
      ))}
    </View>
  );
}

interface RouteViewProps {
  /** Never empty. */
  routes: readonly RouteWithStops[];
}

export function RouteView({routes}: RouteViewProps): React.JSX.Element {
  const [selectedRouteId, setSelectedRouteId] = useState<string>();
  const route = useCurrentEtas(
    routes.find(({id}) => id === selectedRouteId) ?? routes[0],
  );
  const model = useRouteView(route);
  const {commands, undoableStop} = model;
  const fullScreenMap = useDisclosure();

  return (
    <>
      <RouteMap
        route={route}
        fullScreen={fullScreenMap}
        onStopPress={id => commands.showDetails({id})}>
        {undoableStop && (
          <UndoBar stop={undoableStop} onUndo={commands.undoResult} />
        )}
      </RouteMap>
      {!fullScreenMap.isOpen && (
        <StopList route={route} commands={commands}>
          {routes.length > 1 && (
            <RouteDateChips
              routes={routes}
              selectedRouteId={route.id}
              onSelect={setSelectedRouteId}
            />
          )}
        </StopList>
      )}
      <RouteSheets model={model} />
    </>
  );
}
