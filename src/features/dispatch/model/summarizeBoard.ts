import type {ApiError} from '@domain/api/errors';
import {hasDraft} from '@domain/dispatch/board/boardState';
import {isWorking} from '@domain/dispatch/board/daySettings';
import {findDraftConflict} from '@domain/dispatch/board/findDraftConflict';
import {sumKm} from '@domain/geo/tenths';
import {compact, sumBy} from 'es-toolkit';
import type {BoardColumn} from './boardColumn';
import type {BoardData} from './useBoardData';

export interface BoardSummary {
  hasDraft: boolean;
  /** The reason that Publish would be refused. */
  conflict: ApiError | null;
  /** The unassigned orders that auto dispatch would assign. */
  readyCount: number;
  /** The orders that will be ready or excluded once their addresses are looked up. */
  geocodingCount: number;
  /** The orders that cannot be dispatched, because they have no location. */
  excludedCount: number;
  stopCount: number;
  workingCount: number;
  totalKm: number;
}

export function summarizeBoard(
  data: BoardData,
  columns: readonly BoardColumn[],
): BoardSummary {
  const {day, draftRoutes, orders, members} = data;
  const routes = compact(columns.map(column => column.route));
  return {
    hasDraft: hasDraft(data),
    conflict: findDraftConflict(draftRoutes, orders, members),
    readyCount: columns.find(({driverId}) => !driverId)?.stops.length ?? 0,
    geocodingCount: orders.filter(({status}) => status === 'new').length,
    excludedCount: orders.filter(({status}) => status === 'needs_location')
      .length,
    stopCount: sumBy(routes, route => route.stops.length),
    workingCount: members.filter(member => isWorking(member, day)).length,
    totalKm: sumKm(routes.map(route => route.totalKm)),
  };
}
