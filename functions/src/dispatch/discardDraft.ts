import type {Handler} from '../callable/handler';
import {assertVersion, readDay} from './dispatchDay';
import {readDayRoutes} from './readBoard';
import {replaceDraftRoutes} from './saveDraft';

export const discardDraft: Handler<'discardDraft'> = async (
  {serviceDate, expectedVersion},
  {member},
) => {
  const day = await readDay(member.companyId, serviceDate);
  assertVersion(day, expectedVersion);
  const draftRoutes = await readDayRoutes(day, {isDraft: true});
  return replaceDraftRoutes({day, draftRoutes}, [], {
    unassignedOrderIds: [],
    undoSteps: [],
  });
};
