import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useDerivedQuery, useLiveQuery} from '@/shared/query/useLiveQuery';
import {hasRole, type Member} from '@domain/model/member';
import {sortBy} from 'es-toolkit';

function sortByName(members: Member[]): Member[] {
  return sortBy(members, ['name']);
}

/** Returns the members that the user may read, by name: the whole company for a manager, else only the user. */
export function useMembers(): QueryResult<Member[]> {
  const {member} = useMembership();
  const query = useLiveQuery(
    hasRole(member, 'manager')
      ? {
          collection: 'members',
          filters: [['companyId', '==', member.companyId]],
        }
      : {collection: 'members', id: member.id},
  );
  return useDerivedQuery(query, sortByName);
}
