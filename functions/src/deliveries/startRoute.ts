import {getPublishedRouteId} from '@domain/model/route';
import type {Handler} from '../callable/handler';
import {runOperation} from '../callable/runOperation';
import {getCollection, updateDocument} from '../database/database';
import {readCompanyDocument} from '../database/readCompanyDocument';
import {getActionTime} from './getActionTime';

export const startRoute: Handler<'startRoute'> = (request, {member}) =>
  runOperation(request, member, async transaction => {
    const reference = getCollection('routes').doc(
      getPublishedRouteId(member.id, request.serviceDate),
    );
    const route = await readCompanyDocument(
      reference,
      member.companyId,
      transaction,
    );
    if (route.startedAt === null) {
      updateDocument(transaction, reference, {
        startedAt: getActionTime(request),
      });
    }
  });
