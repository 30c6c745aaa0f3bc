import type {dispatchCallables} from '@domain/api/dispatch';
import type {Handlers} from '../callable/handler';
import {discardDraft} from './discardDraft';
import {moveStops} from './moveStops';
import {publishDraft} from './publishDraft';
import {reorderStop} from './reorderStop';
import {runAutoDispatch} from './runAutoDispatch';
import {setDepartureTime} from './setDepartureTime';
import {setDriverWorking} from './setDriverWorking';
import {undoDraftChange} from './undoDraftChange';

export const dispatchHandlers: Handlers<typeof dispatchCallables> = {
  discardDraft,
  moveStops,
  publishDraft,
  reorderStop,
  runAutoDispatch,
  setDepartureTime,
  setDriverWorking,
  undoDraftChange,
};
