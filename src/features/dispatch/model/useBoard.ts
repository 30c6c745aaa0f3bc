import {useGeocoding} from '@/entities/order/model/GeocodingProvider';
import {useOverdueOrders} from '@/entities/order/model/orderQueries';
import {useNow, useToday} from '@/shared/lib/useNow';
import {useOpenScreen} from '@/shared/navigation/useOpenScreen';
import type {Member} from '@domain/model/member';
import {MS_PER_MINUTE} from '@domain/time/units';
import {useMemo} from 'react';
import {buildColumns} from './buildColumns';
import {summarizeBoard, type BoardSummary} from './summarizeBoard';
import type {BoardData} from './useBoardData';
import {useBoardSelection, type BoardSelection} from './useBoardSelection';
import {useDaySettings, type DaySettings} from './useDaySettings';
import {useDraftActions, type DraftActions} from './useDraftActions';
import {useSequentialApi} from './useSequentialApi';

export interface BoardModel
  extends BoardSummary, DaySettings, DraftActions, BoardSelection {
  activeMembers: Member[];
  isPastDate: boolean;
  /** The unfinished orders of earlier dates. It is 0 unless the board shows today. */
  overdueCount: number;
  canAutoDispatch: boolean;
  openOrders(): void;
  openOrder(orderId: string): void;
  openOrderImport(): void;
  openExcludedOrders(): void;
  openMembers(): void;
  openLiveMap(): void;
}

export interface BoardProps {
  board: BoardModel;
}

export function useBoard(storedData: BoardData): BoardModel {
  const openScreen = useOpenScreen();
  const callApi = useSequentialApi();
  const settings = useDaySettings(storedData.day, callApi);
  const now = useNow(MS_PER_MINUTE);
  const data = useMemo(
    () => ({...storedData, day: settings.day}),
    [storedData, settings.day],
  );
  const storedColumns = useMemo(() => buildColumns(data, now), [data, now]);
  const summary = useMemo(
    () => summarizeBoard(data, storedColumns),
    [data, storedColumns],
  );
  const actions = useDraftActions(data.day, storedColumns, callApi);
  const selection = useBoardSelection(actions.columns);
  const date = data.day.serviceDate;
  const today = useToday();
  const overdueOrders = useOverdueOrders(today);
  const geocoding = useGeocoding();
  const isPastDate = date < today;
  // A failed lookup must not hold up the orders that are ready.
  const isAwaitingGeocoding =
    summary.geocodingCount > 0 && geocoding.error === null;

  return {
    ...summary,
    ...settings,
    ...actions,
    ...selection,
    activeMembers: data.members.filter(member => member.active),
    isPastDate,
    overdueCount: date === today ? overdueOrders.length : 0,
    canAutoDispatch:
      !isPastDate &&
      !isAwaitingGeocoding &&
      summary.workingCount > 0 &&
      (summary.readyCount > 0 || summary.hasDraft),
    openOrders: () => openScreen('Orders', {}),
    openOrder(orderId) {
      selection.closeSheet();
      openScreen('OrderDetail', {orderId});
    },
    openOrderImport: () => openScreen('OrderImport', {date}),
    openExcludedOrders: () =>
      openScreen('Orders', {date, status: 'needs_location'}),
    openMembers: () => openScreen('Members'),
    openLiveMap: () => openScreen('LiveMap'),
  };
}
