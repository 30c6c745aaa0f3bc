import {useState} from 'react';
import type {BoardColumn} from './boardColumn';

export type BoardSheet =
  | {type: 'settings'}
  | {type: 'discard'}
  | {type: 'stop'; orderId: string}
  | {type: 'moveStop'; orderId: string}
  | {type: 'moveColumn'; driverId: string | null};

export interface BoardSelection {
  /** The column that the map emphasises. */
  highlightedColumn: BoardColumn | undefined;
  /** The column whose stops a phone lists. It stays when the highlight is cleared. */
  listedColumn: BoardColumn | undefined;
  sheet: BoardSheet | null;
  /** Highlights `column`, or clears the highlight if it has it. */
  toggleColumn(column: BoardColumn): void;
  clearHighlight(): void;
  /** Highlights the stop's column and opens its sheet. */
  selectStop(orderId: string): void;
  openSheet(sheet: BoardSheet): void;
  closeSheet(): void;
}

export function useBoardSelection(
  columns: readonly BoardColumn[],
): BoardSelection {
  const [selectedDriverId, setSelectedDriverId] = useState<string | null>();
  const [isHighlighted, setIsHighlighted] = useState(false);
  const [sheet, setSheet] = useState<BoardSheet | null>(null);
  const selectedColumn = columns.find(
    column => column.driverId === selectedDriverId,
  );
  const highlightedColumn = isHighlighted ? selectedColumn : undefined;

  return {
    highlightedColumn,
    listedColumn:
      selectedColumn ?? columns.find(column => column.stops.length > 0),
    sheet,
    toggleColumn(column) {
      setSelectedDriverId(column.driverId);
      setIsHighlighted(column !== highlightedColumn);
    },
    clearHighlight: () => setIsHighlighted(false),
    selectStop(orderId) {
      setSelectedDriverId(findStopColumn(columns, orderId)?.driverId);
      setIsHighlighted(true);
      setSheet({type: 'stop', orderId});
    },
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
  };
}

export function findStopColumn(
  columns: readonly BoardColumn[],
  orderId: string,
): BoardColumn | undefined {
  return columns.find(({stops}) =>
    stops.some(stop => stop.orderId === orderId),
  );
}
