import type {Position} from '@domain/geo/position';
import type {Member} from '@domain/model/member';
import {
  listNearbyCells,
  toGridCell,
  type GridCell,
} from '@domain/trips/gridCell';
import {createHmac} from 'node:crypto';
import {deriveKey} from '../../privacy/keys';

const HASH_LENGTH = 32;

/** The hash includes the driver's id, so that nobody can recognise a cell by recording a trip there. */
function hashCell({row, column}: GridCell, driver: Member): string {
  return createHmac('sha256', deriveKey('gridCell', driver.companyId))
    .update(`${driver.id}/${row}/${column}`)
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

export function hashContainingCell(position: Position, driver: Member): string {
  return hashCell(toGridCell(position), driver);
}

export function hashNearbyCells(position: Position, driver: Member): string[] {
  return listNearbyCells(position).map(cell => hashCell(cell, driver));
}
