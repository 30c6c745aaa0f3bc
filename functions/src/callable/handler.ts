import type {
  CallableName,
  CallableRequest,
  CallableResponse,
  Callables,
} from '@domain/api/callables';
import type {Member} from '@domain/model/member';
import type {EpochMs} from '@domain/time/units';
import type {Geocoder} from '../geocoding/geocoder';
import type {PushSender} from '../push/pushSender';

export interface FunctionAdapters {
  geocoder: Geocoder;
  pushSender: PushSender;
}

interface SignedInContext extends FunctionAdapters {
  uid: string;
  /** The time at which the user last entered their password. */
  signedInAt: EpochMs;
}

export interface MemberContext extends FunctionAdapters {
  uid: string;
  member: Member;
}

interface ContextByAccess {
  public: FunctionAdapters;
  signedIn: SignedInContext;
  driver: MemberContext;
  manager: MemberContext;
  admin: MemberContext;
}

/** Runs after the caller is authorised and `request` is validated. */
export type Handler<TName extends CallableName> = (
  request: CallableRequest<TName>,
  context: ContextByAccess[Callables[TName]['access']],
) => Promise<CallableResponse<TName>>;

/** One handler for each callable of `TDefinitions`. */
export type Handlers<TDefinitions> = {
  [TName in keyof TDefinitions & CallableName]: Handler<TName>;
};
