import {useMembers} from '@/entities/member/model/useMembers';
import {useTripReport} from '@/entities/trip/model/useTripReport';
import {useMembership} from '@/shared/auth/useSession';
import type {AsyncAction} from '@/shared/lib/useAsyncAction';
import {useFileExport} from '@/shared/lib/useFileExport';
import {useMonthParam} from '@/shared/navigation/useMonthParam';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import type {QueryResult} from '@/shared/query/queryResult';
import {getFuelRateKrwPerKm} from '@domain/model/company';
import {hasRole, type Member} from '@domain/model/member';
import type {
  DriverSettlement,
  FuelSettlement,
} from '@domain/reports/fuelSettlement';
import type {KstMonth} from '@domain/time/kst';

export interface SettlementRow extends DriverSettlement {
  id: string;
  rateKrwPerKm: number;
  /** `null` if the driver has deleted their account. */
  colorIndex: number | null;
  /** The distances as fractions of the longest row's, so that the bars can be compared. */
  businessFraction: number;
  commuteFraction: number;
}

interface FuelSettlementScreenModel {
  month: KstMonth;
  currentMonth: KstMonth;
  setMonth(month: KstMonth): void;
  rateKrwPerKm: number;
  settlement: FuelSettlement | undefined;
  rowsQuery: QueryResult<SettlementRow[]>;
  fileExport: AsyncAction;
  openTrips(driverId?: string): void;
  /** Absent unless the member is an admin. */
  openFuelRates?(): void;
}

function toRows(
  {drivers, rateKrwPerKm}: FuelSettlement,
  members: readonly Member[],
): SettlementRow[] {
  const maxKm = Math.max(
    1,
    ...drivers.map(driver => driver.businessKm + driver.commuteKm),
  );
  return drivers.map(driver => ({
    ...driver,
    id: driver.driverId,
    rateKrwPerKm,
    colorIndex:
      members.find(member => member.id === driver.driverId)?.colorIndex ?? null,
    businessFraction: driver.businessKm / maxKm,
    commuteFraction: driver.commuteKm / maxKm,
  }));
}

export function useFuelSettlementScreen(): FuelSettlementScreenModel {
  const {member, company} = useMembership();
  const openScreen = useOpenScreen();
  const [params, setParams] = useScreenParams('FuelSettlement');
  const {month, currentMonth} = useMonthParam(params?.month);
  const query = useTripReport('getFuelSettlement', {month});
  const members = useMembers().data ?? [];

  return {
    month,
    currentMonth,
    setMonth: selectedMonth => setParams({month: selectedMonth}),
    rateKrwPerKm: getFuelRateKrwPerKm(company, month),
    settlement: query.data,
    rowsQuery: {...query, data: query.data && toRows(query.data, members)},
    fileExport: useFileExport(callApi => {
      // The file includes trips that have synced since the screen loaded, so the screen must too.
      query.retry();
      return callApi('exportFuelSettlement', {month});
    }),
    openTrips: driverId => openScreen('TripLog', {month, driverId}),
    openFuelRates: hasRole(member, 'admin')
      ? () => openScreen('MonthFuelRate', {month})
      : undefined,
  };
}
