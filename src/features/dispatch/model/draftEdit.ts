import {reorderStops} from '@domain/dispatch/board/reorderStops';
import type {BoardColumn, BoardStop} from './boardColumn';

export type DraftEdit =
  | {type: 'move'; orderIds: string[]; toDriverId: string | null}
  | {type: 'reorder'; driverId: string; orderId: string; targetOrderId: string};

/** Returns `null` unless both stops are different pending stops of one route. */
export function createReorderEdit(
  {driverId, orderId}: BoardStop,
  target: BoardStop | undefined,
): DraftEdit | null {
  if (
    driverId === null ||
    target?.driverId !== driverId ||
    target.status !== 'pending' ||
    target.orderId === orderId
  ) {
    return null;
  }
  return {type: 'reorder', driverId, orderId, targetOrderId: target.orderId};
}

/** Returns what the board shows while the server applies `edit`. Moved stops come first and have no sequence yet. */
export function previewEdit(
  columns: readonly BoardColumn[],
  edit: DraftEdit,
): BoardColumn[] {
  if (edit.type === 'reorder') {
    const {driverId, orderId, targetOrderId} = edit;
    return columns.map(column =>
      column.driverId === driverId
        ? {...column, stops: reorderStops(column.stops, orderId, targetOrderId)}
        : column,
    );
  }
  const orderIds = new Set(edit.orderIds);
  const movedStops = columns
    .flatMap(column => column.stops)
    .filter(stop => orderIds.has(stop.orderId))
    .map(stop => ({...stop, driverId: edit.toDriverId, seq: null, eta: null}));
  return columns.map(column => ({
    ...column,
    stops: [
      ...(column.driverId === edit.toDriverId ? movedStops : []),
      ...column.stops.filter(stop => !orderIds.has(stop.orderId)),
    ],
  }));
}
