import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import {useRouteView} from '../model/useRouteView';
import {useSelectedRoute} from '../model/useSelectedRoute';
import {RouteDateChips} from './RouteDateChips';
import {RouteMap} from './RouteMap';
import {RouteSheets} from './RouteSheets';
import {StopList} from './StopList';
import {UndoBar} from './UndoBar';

interface RouteViewProps {
  /** Never empty. */
  routes: readonly RouteWithStops[];
}

export function RouteView({routes}: RouteViewProps): React.JSX.Element {
  const {route, selectRoute} = useSelectedRoute(routes);
  const model = useRouteView(route, routes);
  const {commands, undoableStop} = model;
  const fullScreenMap = useDisclosure();

  return (
    <>
      <RouteMap
        route={route}
        fullScreen={fullScreenMap}
        onStopPress={commands.showDetails}>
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
              onSelect={selectRoute}
            />
          )}
        </StopList>
      )}
      <RouteSheets model={model} />
    </>
  );
}
