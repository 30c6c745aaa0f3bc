import {ApiError} from '@domain/api/errors';
import {hasRole, type Member} from '@domain/model/member';
import {base64} from '@scure/base';
import {uniq} from 'es-toolkit';
import {getFirestore} from 'firebase-admin/firestore';
import type {Handler} from '../callable/handler';
import {getCollection} from '../database/database';
import {deriveKey} from '../privacy/keys';
import {logLocationAccess} from '../privacy/logLocationAccess';

async function filterCompanyMemberIds(
  memberIds: readonly string[],
  companyId: string,
): Promise<string[]> {
  const snapshots = await getFirestore().getAll(
    ...uniq(memberIds).map(id => getCollection('members').doc(id)),
  );
  return snapshots
    .filter(snapshot => snapshot.get('companyId') === companyId)
    .map(snapshot => snapshot.id);
}

function assertMayReadKeys(member: Member, driverIds: readonly string[]): void {
  if (!hasRole(member, 'manager') && driverIds.some(id => id !== member.id)) {
    throw new ApiError(
      'permissionDenied',
      `driverIds must contain only the caller's uid (${member.id})`,
    );
  }
}

export const getLivePositionKeys: Handler<'getLivePositionKeys'> = async (
  request,
  {member},
) => {
  assertMayReadKeys(member, request.driverIds);
  const driverIds = await filterCompanyMemberIds(
    request.driverIds,
    member.companyId,
  );
  await logLocationAccess(member, driverIds, {type: 'liveMap', tripId: null});
  return {
    keysByDriverId: Object.fromEntries(
      driverIds.map(id => [id, base64.encode(deriveKey('live', id))]),
    ),
    issuedAt: Date.now(),
  };
};
