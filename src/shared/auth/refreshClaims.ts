import type {MemberClaims} from '@domain/model/member';
import type {User} from 'firebase/auth';
import pRetry from 'p-retry';

const RETRY_OPTIONS = {retries: 5, minTimeout: 200};

async function hasClaims(
  user: User,
  {companyId, role}: MemberClaims,
  forceRefresh: boolean,
): Promise<boolean> {
  const {claims} = await user.getIdTokenResult(forceRefresh);
  return claims.companyId === companyId && claims.role === role;
}

/** Refreshes the ID token until it has `expectedClaims`. A function sets them just after it writes the member. */
export async function refreshClaims(
  user: User,
  expectedClaims: MemberClaims,
): Promise<void> {
  if (await hasClaims(user, expectedClaims, false)) {
    return;
  }
  await pRetry(async () => {
    if (!(await hasClaims(user, expectedClaims, true))) {
      throw new Error(
        `the ID token lacks role ${expectedClaims.role} in company ${expectedClaims.companyId}`,
      );
    }
  }, RETRY_OPTIONS);
}
