import type {Palette} from '@/shared/theme/palette';
import {getRouteColor} from '@/shared/theme/routeColors';
import type {TFunction} from 'i18next';
import type {BoardColumn} from './boardColumn';

export function getColumnName(t: TFunction, column: BoardColumn): string {
  if (column.driverId === null) {
    return t('dispatch.unassigned');
  }
  return column.driver?.name ?? t('dispatch.formerMember');
}

export function getColumnColor(colors: Palette, {driver}: BoardColumn): string {
  return driver ? getRouteColor(driver.colorIndex) : colors.neutralSolid;
}
