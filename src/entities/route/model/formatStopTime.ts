import type {RouteStop} from '@domain/model/route';
import {toKstTime} from '@domain/time/kst';
import type {TFunction} from 'i18next';

/** `ETA 09:26`, `Delivered 09:03` or `Failed 09:10` */
export function formatStopTime(t: TFunction, stop: RouteStop): string {
  return t(`today.stop.times.${stop.status}`, {
    time: toKstTime(stop.completedAt ?? stop.eta),
  });
}
