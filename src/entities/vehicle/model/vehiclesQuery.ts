import type {QueryDescriptor} from '@/shared/query/queryDescriptor';

/** Includes deleted vehicles, because their trips stay in the log. */
export function describeVehiclesQuery(
  companyId: string,
): QueryDescriptor<'vehicles'> {
  return {collection: 'vehicles', filters: [['companyId', '==', companyId]]};
}
