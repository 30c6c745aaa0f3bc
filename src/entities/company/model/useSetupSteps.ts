import {useInvites} from '@/entities/member/model/useInvites';
import {useMembers} from '@/entities/member/model/useMembers';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {useLiveQuery} from '@/shared/query/useLiveQuery';

export interface SetupStep {
  id: 'vehicle' | 'drivers' | 'depot' | 'orders';
  isDone: boolean;
  open(): void;
}

/** Returns the steps that prepare a company for its first dispatch, or `null` while they load. */
export function useSetupSteps(): SetupStep[] | null {
  const {company} = useMembership();
  const openScreen = useOpenScreen();
  const vehicles = useVehicles().data;
  const members = useMembers().data;
  const invites = useInvites().data;
  const orders = useLiveQuery({
    collection: 'orders',
    filters: [['companyId', '==', company.id]],
    limit: 1,
  }).data;
  if (!vehicles || !members || !invites || !orders) {
    return null;
  }
  return [
    {
      id: 'vehicle',
      isDone: vehicles.length > 0,
      open: () => openScreen('VehicleCreate'),
    },
    {
      id: 'drivers',
      isDone: members.length > 1 || invites.length > 0,
      open: () => openScreen('MemberInvite'),
    },
    {
      id: 'depot',
      isDone: company.depot !== null,
      open: () => openScreen('Depot'),
    },
    {id: 'orders', isDone: orders.length > 0, open: () => openScreen('Orders')},
  ];
}
