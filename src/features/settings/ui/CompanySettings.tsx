import {useMembership} from '@/shared/auth/useSession';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {ListRow} from '@/shared/ui/ListRow';
import {getFuelRateKrwPerKm} from '@domain/model/company';
import {toKstMonth} from '@domain/time/kst';
import Building from 'lucide-react-native/icons/building';
import Fuel from 'lucide-react-native/icons/fuel';
import Warehouse from 'lucide-react-native/icons/warehouse';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from './SettingsGroup';

export function CompanySettings(): React.JSX.Element {
  const {t} = useTranslation();
  const {formatKrw} = useFormatters();
  const {company} = useMembership();
  const openScreen = useOpenScreen();
  const rateKrwPerKm = getFuelRateKrwPerKm(company, toKstMonth(Date.now()));

  return (
    <SettingsGroup title={t('settings.groups.company')}>
      <ListRow
        icon={Building}
        title={t('company.details')}
        value={company.name}
        onPress={() => openScreen('CompanyDetails')}
      />
      <ListRow
        icon={Fuel}
        title={t('company.fuelRate.title')}
        value={t('company.fuelRate.perKm', {amount: formatKrw(rateKrwPerKm)})}
        onPress={() => openScreen('FuelRates')}
      />
      <ListRow
        icon={Warehouse}
        title={t('company.depot.title')}
        value={company.depot?.label ?? t('company.position.notSet')}
        onPress={() => openScreen('Depot')}
      />
    </SettingsGroup>
  );
}
