import {useMembers} from '@/entities/member/model/useMembers';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {combineQueryResults} from '@/shared/query/queryResult';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {hasRole} from '@domain/model/member';
import Car from 'lucide-react-native/icons/car';
import {useTranslation} from 'react-i18next';
import {TripCreateForm} from './form/TripCreateForm';

function NoVehicleState(): React.JSX.Element {
  const {t} = useTranslation();
  const {member} = useMembership();
  const openScreen = useOpenScreen();
  return (
    <EmptyState
      icon={Car}
      title={t('tripLog.noVehicle')}
      message={t('tripLog.noVehicleMessage')}>
      {hasRole(member, 'admin') && (
        <Button
          title={t('vehicles.add')}
          onPress={() => openScreen('VehicleCreate')}
        />
      )}
    </EmptyState>
  );
}

export function TripCreateScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const query = combineQueryResults({
    vehicles: useVehicles(),
    members: useMembers(),
  });
  if (query.data?.vehicles.length) {
    return <TripCreateForm {...query.data} />;
  }
  return (
    <Screen title={t('tripLog.add')}>
      <QueryView query={query}>{() => <NoVehicleState />}</QueryView>
    </Screen>
  );
}
