import {UnsyncedTripsNotice} from '@/entities/trip/ui/UnsyncedTripsNotice';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {MonthStepper} from '@/shared/ui/MonthStepper';
import {QueryList} from '@/shared/ui/QueryList';
import {Screen} from '@/shared/ui/Screen';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import Fuel from 'lucide-react-native/icons/fuel';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';
import {useFuelSettlementScreen} from '../model/useFuelSettlementScreen';
import {SettlementCard} from './SettlementCard';
import {SettlementTotal} from './SettlementTotal';
import {useSettlementColumns} from './useSettlementColumns';

export function FuelSettlementScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {formatKrw} = useFormatters();
  const columns = useSettlementColumns();
  const {
    month,
    currentMonth,
    setMonth,
    rateKrwPerKm,
    settlement,
    rowsQuery,
    fileExport,
    openTrips,
    openFuelRates,
  } = useFuelSettlementScreen();
  const hasRows = settlement !== undefined && settlement.drivers.length > 0;

  return (
    <Screen
      title={t('navigation.sections.fuelSettlement')}
      actions={
        hasRows && (
          <IconButton
            icon={Share}
            variant="header"
            label={t('reports.settlement.export')}
            isLoading={fileExport.isRunning}
            onPress={fileExport.run}
          />
        )
      }>
      <QueryList
        query={rowsQuery}
        header={
          <>
            <MonthStepper
              value={month}
              max={currentMonth}
              onChange={setMonth}
              className="lg:w-64"
            />
            <UnsyncedTripsNotice />
            {hasRows && (
              <SettlementTotal
                month={month}
                settlement={settlement}
                onChangeRate={openFuelRates}
              />
            )}
            {hasRows && (
              <SectionHeading
                title={t('reports.settlement.byDriver')}
                detail={t('reports.settlement.exclusion')}
              />
            )}
          </>
        }
        table={{columns, onRowPress: row => openTrips(row.driverId)}}
        renderItem={row => (
          <SettlementCard row={row} onPress={() => openTrips(row.driverId)} />
        )}
        emptyState={
          <EmptyState
            icon={Fuel}
            title={t('reports.settlement.empty')}
            message={t('reports.settlement.emptyMessage', {
              rate: formatKrw(rateKrwPerKm),
            })}>
            <Button
              title={t('reports.settlement.openTripLog')}
              variant="secondary"
              onPress={openTrips}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
