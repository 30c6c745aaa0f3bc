import {clamp} from 'es-toolkit';
import {computeDistanceM, type Position} from '../geo/position';

// A cell is 150 m high, and between 145 and 156 m wide at Korea's latitudes.
const CELL_HEIGHT_DEGREES = 0.00135;
const CELL_WIDTH_DEGREES = 0.00167;
const MATCH_RADIUS_M = 75;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

export interface GridCell {
  row: number;
  column: number;
}

export function toGridCell({lat, lng}: Position): GridCell {
  return {
    row: Math.floor(lat / CELL_HEIGHT_DEGREES),
    column: Math.floor(lng / CELL_WIDTH_DEGREES),
  };
}

function computeDistanceToCellM(position: Position, cell: GridCell): number {
  const southLat = cell.row * CELL_HEIGHT_DEGREES;
  const westLng = cell.column * CELL_WIDTH_DEGREES;
  return computeDistanceM(position, {
    lat: clamp(position.lat, southLat, southLat + CELL_HEIGHT_DEGREES),
    lng: clamp(position.lng, westLng, westLng + CELL_WIDTH_DEGREES),
  });
}

/** Returns the cells within 75 m, because GPS noise moves a position near an edge into the next cell. */
export function listNearbyCells(position: Position): GridCell[] {
  const {row, column} = toGridCell(position);
  return NEIGHBOR_OFFSETS.flatMap(rowOffset =>
    NEIGHBOR_OFFSETS.map(columnOffset => ({
      row: row + rowOffset,
      column: column + columnOffset,
    })),
  ).filter(cell => computeDistanceToCellM(position, cell) <= MATCH_RADIUS_M);
}
