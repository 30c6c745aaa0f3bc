import type {StyledRoute} from '@/entities/route/model/buildRouteScene';
import type {MapDriver} from '@/shared/map/scene';
import {getRouteColor} from '@/shared/theme/routeColors';
import {computeProgress} from '@domain/deliveries/progress';
import type {Position} from '@domain/geo/position';
import {compact} from 'es-toolkit';
import type {TFunction} from 'i18next';
import {mayShowPosition, type DriverEntry} from './driverEntries';
import {formatLastSeen} from './formatLastSeen';
import type {DriverPositions} from './livePositions';
import type {Fleet} from './useLiveMapScreen';

/** While a driver with a route is selected, the other routes are dimmed. */
export function styleRoutes(
  entries: readonly DriverEntry[],
  selectedEntry: DriverEntry | undefined,
): StyledRoute[] {
  return entries.flatMap(({member, route}): StyledRoute[] => {
    const isDimmed = selectedEntry?.route && selectedEntry.route !== route;
    const color = getRouteColor(member.colorIndex);
    return route
      ? [{route, color, emphasis: isDimmed ? 'dimmed' : 'normal'}]
      : [];
  });
}

export function buildDriverMarkers(
  t: TFunction,
  {entries, selectedEntry}: Fleet,
  positions: DriverPositions | undefined,
): MapDriver[] {
  return entries.flatMap(({member, route}) => {
    const driverPosition = positions?.get(member.id);
    if (!driverPosition || !mayShowPosition(member)) {
      return [];
    }
    const {position, isStale, ageMinutes} = driverPosition;
    const progress = route && computeProgress(route.stops);
    const details = compact([
      progress && `${progress.deliveredCount}/${progress.totalCount}`,
      isStale && formatLastSeen(t, ageMinutes),
    ]);
    return {
      id: member.id,
      position,
      name: member.name,
      progress: details.join(' · ') || undefined,
      color: getRouteColor(member.colorIndex),
      isStale,
      isSelected: member === selectedEntry?.member,
    };
  });
}

/** Returns what the camera fits for one driver, or `undefined` if the map shows nothing of theirs. */
export function getEntryPositions(
  {member, route}: DriverEntry,
  markers: readonly MapDriver[],
): Position[] | undefined {
  const positions = compact([
    route?.startPosition,
    ...(route?.stops ?? []),
    markers.find(marker => marker.id === member.id)?.position,
  ]);
  return positions.length > 0 ? positions : undefined;
}
