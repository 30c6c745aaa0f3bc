import type {ApiClient} from '@/shared/api/apiClient';
import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {useServices} from '@/shared/services/ServicesContext';
import type {DispatchDay} from '@domain/model/dispatchDay';
import type {KstTime} from '@domain/time/kst';
import {isEqual, toMerged} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';

type SettingChanges = Partial<
  Pick<DispatchDay, 'departureTime' | 'isWorkingByMemberId'>
>;

export interface DaySettings {
  /** Includes the changes that the server has not confirmed yet. */
  day: DispatchDay;
  setDepartureTime(departureTime: KstTime): void;
  setDriverWorking(driverId: string, isWorking: boolean): void;
}

export function useDaySettings(
  storedDay: DispatchDay,
  callApi: ApiClient,
): DaySettings {
  const {t} = useTranslation();
  const {toasts} = useServices();
  const [changes, setChanges] = useState<SettingChanges | null>(null);
  const day = useMemo(
    () => (changes ? toMerged(storedDay, changes) : storedDay),
    [storedDay, changes],
  );
  if (changes && isEqual(day, storedDay)) {
    setChanges(null);
  }

  function applyChange(
    change: SettingChanges,
    request: Promise<unknown>,
  ): void {
    setChanges(previousChanges => toMerged(previousChanges ?? {}, change));
    request.catch(error => {
      setChanges(null);
      toasts.showToast(getErrorMessage(t, error), 'error');
    });
  }

  const {serviceDate} = day;
  return {
    day,
    setDepartureTime: departureTime =>
      applyChange(
        {departureTime},
        callApi('setDepartureTime', {serviceDate, departureTime}),
      ),
    setDriverWorking: (driverId, isWorking) =>
      applyChange(
        {isWorkingByMemberId: {[driverId]: isWorking}},
        callApi('setDriverWorking', {serviceDate, driverId, isWorking}),
      ),
  };
}
