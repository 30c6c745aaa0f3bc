import {useMembership} from '@/shared/auth/useSession';
import type {QueryResult} from '@/shared/query/queryResult';
import {useLiveQuery} from '@/shared/query/useLiveQuery';
import type {Order} from '@domain/model/order';
import type {KstDate} from '@domain/time/kst';

/** Returns the company's undeleted orders of `serviceDate`. Only a manager may read them. */
export function useOrders(serviceDate: KstDate): QueryResult<Order[]> {
  const {company} = useMembership();
  return useLiveQuery({
    collection: 'orders',
    filters: [
      ['companyId', '==', company.id],
      ['serviceDate', '==', serviceDate],
      ['deleted', '==', false],
    ],
  });
}
