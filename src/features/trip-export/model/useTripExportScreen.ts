import {useTripReport} from '@/entities/trip/model/useTripReport';
import {toVehicleOption} from '@/entities/vehicle/model/toVehicleOption';
import {useVehiclesIncludingDeleted} from '@/entities/vehicle/model/useVehicles';
import {useMembership} from '@/shared/auth/useSession';
import type {AsyncAction} from '@/shared/lib/useAsyncAction';
import {useFileExport} from '@/shared/lib/useFileExport';
import {useMonthParam} from '@/shared/navigation/useMonthParam';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import type {QueryResult} from '@/shared/query/queryResult';
import type {Option} from '@/shared/ui/option';
import type {TripLogPreview} from '@domain/api/reports';
import {hasRole} from '@domain/model/member';
import type {KstMonth} from '@domain/time/kst';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createPeriod, type ExportPeriod} from './exportPeriod';

interface TripExportScreenModel {
  period: ExportPeriod;
  setPeriod(period: ExportPeriod): void;
  currentMonth: KstMonth;
  vehicleId: string | null;
  setVehicleId(vehicleId: string | null): void;
  vehicleOptions: Option<string | null>[];
  previewQuery: QueryResult<TripLogPreview>;
  isPartial: boolean;
  fileExport: AsyncAction;
  openTripLog(month: KstMonth): void;
}

function useVehicleOptions(): Option<string | null>[] {
  const {t} = useTranslation();
  const vehicles = useVehiclesIncludingDeleted().data ?? [];
  return [
    {value: null, label: t('reports.tripExport.allVehicles')},
    ...vehicles.map(vehicle => toVehicleOption(t, vehicle)),
  ];
}

export function useTripExportScreen(): TripExportScreenModel {
  const {member} = useMembership();
  const openScreen = useOpenScreen();
  const [params] = useScreenParams('TripExport');
  const {month, currentMonth} = useMonthParam(params?.month);
  const [period, setPeriod] = useState(createPeriod('month', month));
  const [vehicleId, setVehicleId] = useState(params?.vehicleId ?? null);
  const request = {
    firstMonth: period.firstMonth,
    lastMonth: period.lastMonth,
    vehicleId,
  };
  const previewQuery = useTripReport('previewTripLog', request);

  return {
    period,
    setPeriod,
    currentMonth,
    vehicleId,
    setVehicleId,
    vehicleOptions: useVehicleOptions(),
    previewQuery,
    isPartial: !hasRole(member, 'manager'),
    fileExport: useFileExport(callApi => {
      // The file includes trips that have synced since the preview loaded.
      previewQuery.retry();
      return callApi('exportTripLog', request);
    }),
    openTripLog: issueMonth =>
      openScreen('TripLog', {
        month: issueMonth,
        vehicleId: vehicleId ?? undefined,
      }),
  };
}
