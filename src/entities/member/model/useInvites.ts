import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import type {Invite} from '@domain/model/invite';

/** Returns the company's pending invites, which only an admin may read. */
export function useInvites(): QueryResult<Invite[]> {
  const {company} = useMembership();
  return useLiveQuery({
    collection: 'invites',
    filters: [['companyId', '==', company.id]],
  });
}
