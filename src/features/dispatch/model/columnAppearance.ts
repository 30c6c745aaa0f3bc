import {formatKm} from '@/shared/i18n/formatters';
import type {Palette} from '@/shared/theme/palette';
import {getRouteColor} from '@/shared/theme/routeColors';
import {isPending} from '@domain/deliveries/progress';
import {SERVICE_MS} from '@domain/dispatch/schedule';
import {compact} from 'es-toolkit';
import type {TFunction} from 'i18next';
import type {BoardColumn} from './boardColumn';
import {formatEta} from './formatEta';

export function getColumnName(t: TFunction, column: BoardColumn): string {
  if (column.driverId === null) {
    return t('dispatch.unassigned');
  }
  return column.driver?.name ?? t('dispatch.formerMember');
}

export function getColumnColor(colors: Palette, {driver}: BoardColumn): string {
  return driver ? getRouteColor(driver.colorIndex) : colors.neutralSolid;
}

export function formatColumnCount(
  t: TFunction,
  {driverId, stops}: BoardColumn,
): string {
  return t(driverId ? 'dispatch.stopCount' : 'dispatch.orderCount', {
    count: stops.length,
  });
}

/** Returns the stop count, the distance and the time at which the last stop is done. */
export function formatColumnFigures(t: TFunction, column: BoardColumn): string {
  const {route, stops} = column;
  const lastEta = stops.filter(isPending).at(-1)?.eta;
  const figures = compact([
    formatColumnCount(t, column),
    route && formatKm(route.totalKm),
    route &&
      lastEta &&
      t('dispatch.route.endTime', {
        time: formatEta(t, lastEta + SERVICE_MS, route.serviceDate),
      }),
  ]);
  return figures.join(' · ');
}
