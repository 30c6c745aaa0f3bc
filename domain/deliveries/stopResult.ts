import type {Order} from '../model/order';
import type {RouteStop} from '../model/route';
import type {KstDate} from '../time/kst';
import type {EpochMs} from '../time/units';

/** What a driver reports. The status `pending` undoes an earlier report. */
export type StopReport = Pick<RouteStop, 'status' | 'failReason'>;
export type StopResult = StopReport & Pick<RouteStop, 'completedAt'>;

export function buildStopResult(
  {status, failReason}: StopReport,
  reportedAt: EpochMs,
): StopResult {
  return {
    status,
    failReason: status === 'failed' ? failReason : null,
    completedAt: status === 'pending' ? null : reportedAt,
  };
}

interface DriverReport extends Pick<StopReport, 'status'> {
  driverId: string;
  /** The date of the route on which the driver saw the order. */
  serviceDate: KstDate;
}

/** Decides whether a report changes `order`, which a manager may have changed while the driver was offline. */
export function isReportApplicable(
  report: DriverReport,
  order: Order,
): boolean {
  const isStillDue = !order.deleted && order.serviceDate === report.serviceDate;
  if (isStillDue && order.driverId === report.driverId) {
    return true;
  }
  switch (report.status) {
    case 'delivered':
      return order.status !== 'delivered';
    case 'failed':
      return isStillDue && order.status === 'ready';
    case 'pending':
      return false;
  }
}
