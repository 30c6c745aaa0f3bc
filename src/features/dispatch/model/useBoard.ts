import {useNow} from '@/shared/lib/useNow';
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
  canAutoDispatch: boolean;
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

  return {
    ...summary,
    ...settings,
    ...actions,
    ...selection,
    activeMembers: data.members.filter(member => member.active),
    canAutoDispatch:
      summary.workingCount > 0 && (summary.readyCount > 0 || summary.hasDraft),
    openOrderImport: () => openScreen('OrderImport', {date}),
    openExcludedOrders: () =>
      openScreen('Orders', {date, status: summary.excludedOrders[0].status}),
    openMembers: () => openScreen('Members'),
    openLiveMap: () => openScreen('LiveMap'),
  };
}
