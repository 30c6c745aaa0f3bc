import type {AppliedOperation} from './appliedOperation';
import type {CellLabel} from './cellLabel';
import type {Company} from './company';
import type {DispatchDay} from './dispatchDay';
import type {Invite} from './invite';
import type {EncryptedLivePosition} from './livePosition';
import type {LocationAccessLog} from './locationAccessLog';
import type {Member} from './member';
import type {DriverNotification} from './notification';
import type {Order} from './order';
import type {PurposeRule} from './purposeRule';
import type {Route, RouteStop} from './route';
import type {RouteFeedback} from './routeFeedback';
import type {SavedAddress} from './savedAddress';
import type {TrackChunk} from './track';
import type {Trip} from './trip';
import type {TripRevision} from './tripRevision';
import type {Vehicle} from './vehicle';

/** The document type of each top-level Firestore collection. */
export interface DocumentsByCollection {
  appliedOperations: AppliedOperation;
  cellLabels: CellLabel;
  companies: Company;
  dispatchDays: DispatchDay;
  invites: Invite;
  live: EncryptedLivePosition;
  locationAccessLogs: LocationAccessLog;
  members: Member;
  notifications: DriverNotification;
  orders: Order;
  purposeRules: PurposeRule;
  routeFeedback: RouteFeedback;
  routes: Route;
  routeStops: RouteStop;
  savedAddresses: SavedAddress;
  trackChunks: TrackChunk;
  tripRevisions: TripRevision;
  trips: Trip;
  vehicles: Vehicle;
}

export type CollectionName = keyof DocumentsByCollection;
