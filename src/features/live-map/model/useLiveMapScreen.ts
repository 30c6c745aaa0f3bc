import {useMembers} from '@/entities/member/model/useMembers';
import {useRoutes} from '@/entities/route/model/useRoutes';
import {useMembership} from '@/shared/auth/useSession';
import {useToday} from '@/shared/lib/useNow';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {
  combineQueryResults,
  type QueryResult,
} from '@/shared/query/queryResult';
import {useServices} from '@/shared/services/ServicesContext';
import {addDays, type KstDate} from '@domain/time/kst';
import {useFocusEffect} from '@react-navigation/native';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {buildDriverEntries, type DriverEntry} from './driverEntries';
import {createLivePositions, type LivePositions} from './livePositions';

/** What the map and the driver list share. */
export interface Fleet {
  entries: DriverEntry[];
  selectedEntry: DriverEntry | undefined;
  livePositions: LivePositions;
  selectDriver(driverId: string | undefined): void;
}

interface LiveMapScreenModel {
  today: KstDate;
  fleetQuery: QueryResult<Fleet>;
}

function useLivePositions(): LivePositions {
  const services = useServices();
  const companyId = useMembership().company.id;
  const livePositions = useMemo(
    () => createLivePositions(services, companyId),
    [services, companyId],
  );
  useFocusEffect(livePositions.watchPositions);
  return livePositions;
}

export function useLiveMapScreen(): LiveMapScreenModel {
  const [params, setParams] = useScreenParams('LiveMap');
  const today = useToday();
  const livePositions = useLivePositions();
  const sharingMemberIds = useStore(
    livePositions.store,
    useShallow(({positions}) => [...(positions?.keys() ?? [])]),
  );
  const query = combineQueryResults({
    members: useMembers(),
    routes: useRoutes(today, {isDraft: false}),
  });
  // A night route continues after midnight.
  const previousRoutes = useRoutes(addDays(today, -1), {isDraft: false}).data;

  const entries =
    query.data &&
    buildDriverEntries(
      query.data.members,
      [...query.data.routes, ...(previousRoutes ?? [])],
      sharingMemberIds,
      today,
    );
  const fleet: Fleet | undefined = entries && {
    entries,
    selectedEntry: entries.find(({member}) => member.id === params?.driverId),
    livePositions,
    selectDriver: driverId => setParams({driverId}),
  };
  return {today, fleetQuery: {...query, data: fleet}};
}
