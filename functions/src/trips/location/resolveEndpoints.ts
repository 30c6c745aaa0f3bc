import type {CallableRequest} from '@domain/api/callables';
import type {PurposeRule} from '@domain/model/purposeRule';
import type {Trip} from '@domain/model/trip';
import {isRoundTrip} from '@domain/trips/purposeRules';
import type {MemberContext} from '../../callable/handler';
import {hashContainingCell} from './cellHashes';
import {findEndpointLabels} from './findEndpointLabels';
import {findPurposeRule} from './purposeRules';

interface ResolvedEndpoints {
  tripFields: Partial<Trip>;
  rule?: PurposeRule;
}

/** Returns all that a trip derives from its coordinates: cells, labels and the learned purpose. */
export async function resolveEndpoints(
  request: CallableRequest<'finishTrip'>,
  context: MemberContext,
): Promise<ResolvedEndpoints> {
  const {origin, destination} = request;
  const {member} = context;
  if (!member.locationConsent?.isGranted) {
    return {tripFields: {}};
  }
  const rule = await findPurposeRule(request, member);
  const purpose = rule?.purpose ?? 'business';
  const labels =
    purpose === 'personal' ? {} : await findEndpointLabels(request, context);
  return {
    rule,
    tripFields: {
      ...labels,
      purpose,
      originCell: origin && hashContainingCell(origin, member),
      destCell: destination && hashContainingCell(destination, member),
      isRoundTrip:
        origin !== null &&
        destination !== null &&
        isRoundTrip(origin, destination),
    },
  };
}
