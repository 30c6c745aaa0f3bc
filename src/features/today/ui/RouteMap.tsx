import {buildRouteScene} from '@/entities/route/model/buildRouteScene';
import {useMembership} from '@/shared/auth/useSession';
import type {Disclosure} from '@/shared/lib/useDisclosure';
import {MapView} from '@/shared/map/MapView';
import type {MapMarker} from '@/shared/map/scene';
import {getRouteColor} from '@/shared/theme/routeColors';
import {useLatestFix} from '@/tracking/useTrackingState';
import {isPending} from '@domain/deliveries/progress';
import type {RouteWithStops} from '@domain/deliveries/routeWithStops';
import type {Position} from '@domain/geo/position';
import type {RouteStop} from '@domain/model/route';
import {clamp} from 'es-toolkit';
import {useMemo, type PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {selectFitPositions} from '../model/selectFitPositions';

/** What the header, the progress, the next stop and the trip bar need. The map takes the rest. */
const RESERVED_HEIGHT = 560;
const MIN_MAP_HEIGHT = 140;
const MAX_MAP_HEIGHT = 260;

interface RouteMapProps extends PropsWithChildren {
  route: RouteWithStops;
  fullScreen: Disclosure;
  onStopPress(stop: RouteStop): void;
}

function buildOwnMarker({lat, lng}: Position): MapMarker {
  return {id: 'ownPosition', kind: 'ownPosition', position: {lat, lng}};
}

function useMapHeight(): number {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return clamp(
    height - top - bottom - RESERVED_HEIGHT * fontScale,
    MIN_MAP_HEIGHT,
    MAX_MAP_HEIGHT,
  );
}

/** It reads the position itself, so that a new fix does not render the stop list. */
export function RouteMap({
  route,
  fullScreen,
  onStopPress,
  children,
}: RouteMapProps): React.JSX.Element {
  const color = getRouteColor(useMembership().member.colorIndex);
  const fix = useLatestFix();
  // The next stop's label would cover too much of the small map.
  const labeledStopId = fullScreen.isOpen
    ? route.stops.find(isPending)?.id
    : undefined;
  const scene = useMemo(
    () => buildRouteScene([{route, color}], labeledStopId),
    [route, color, labeledStopId],
  );
  const height = useMapHeight();

  function handleStopPress([stopId]: string[]): void {
    const stop = route.stops.find(({id}) => id === stopId);
    if (stop) {
      onStopPress(stop);
    }
  }

  return (
    <View style={fullScreen.isOpen ? {flex: 1} : {height}}>
      <MapView
        {...scene}
        markers={fix ? [...scene.markers, buildOwnMarker(fix)] : scene.markers}
        fitKey={`${route.id}/${fullScreen.isOpen}`}
        fitPositions={
          fullScreen.isOpen ? undefined : selectFitPositions(route.stops, fix)
        }
        fullScreen={fullScreen}
        className="flex-1"
        onStopPress={handleStopPress}
      />
      {children}
    </View>
  );
}
