import type {KstDate} from '../time/kst';
import type {EpochMs} from '../time/units';

export interface PushMessage {
  companyId: string;
  driverId: string;
  type: 'routePublished' | 'routeChanged';
  serviceDate: KstDate;
  stopCount: number;
}

/** A stored push message. The driver's app listens for it and shows a local notification. */
export interface DriverNotification extends PushMessage {
  id: string;
  createdAt: EpochMs;
  expiresAt: EpochMs;
}
