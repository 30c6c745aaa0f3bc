import {buildRouteScene} from '@/entities/route/model/buildRouteScene';
import {useMembership} from '@/shared/auth/useSession';
import {MapView} from '@/shared/map/MapView';
import type {MapMarker} from '@/shared/map/scene';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  buildDriverMarkers,
  getEntryPositions,
  styleRoutes,
} from '../model/fleetScene';
import type {Fleet} from '../model/useLiveMapScreen';

interface FleetMapProps {
  fleet: Fleet;
  paddingBottom?: number;
}

/** The only component that renders on a position update. */
export function FleetMap({
  fleet,
  paddingBottom,
}: FleetMapProps): React.JSX.Element {
  const {t} = useTranslation();
  const {entries, selectedEntry, selectDriver} = fleet;
  const [selectedStopId, setSelectedStopId] = useState<string>();
  const positions = useStore(
    fleet.livePositions.store,
    state => state.positions,
  );
  const routeScene = useMemo(
    () => buildRouteScene(styleRoutes(entries, selectedEntry), selectedStopId),
    [entries, selectedEntry, selectedStopId],
  );
  const drivers = buildDriverMarkers(t, fleet, positions);
  const {depot} = useMembership().company;
  // Before any route is published, the depot shows where the company works.
  const markers: readonly MapMarker[] =
    depot && routeScene.markers.length === 0
      ? [{id: 'depot', kind: 'depot', position: depot, label: depot.label}]
      : routeScene.markers;

  return (
    <MapView
      {...routeScene}
      markers={markers}
      drivers={drivers}
      fitKey={selectedEntry?.member.id}
      fitPositions={selectedEntry && getEntryPositions(selectedEntry, drivers)}
      padding={{bottom: paddingBottom}}
      className="flex-1"
      onDriverPress={selectDriver}
      onStopPress={([stopId]) => setSelectedStopId(stopId)}
      onBackgroundPress={() => setSelectedStopId(undefined)}
    />
  );
}
