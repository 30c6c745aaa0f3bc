import {useSession} from '@/shared/auth/useSession';
import {useLeaveRootScreen} from '@/shared/navigation/rootNavigation';
import {useEffect, useRef} from 'react';

/** The new membership can arrive before the response to the acceptance, after it, or without it. */
export function useLeaveAfterJoining(isAccepted: boolean): void {
  const {status} = useSession();
  const leaveScreen = useLeaveRootScreen();
  const previousStatusRef = useRef(status);

  useEffect(() => {
    const hasNewMembership =
      previousStatusRef.current === 'withoutCompany' && status === 'active';
    const awaitsMembership =
      status === 'signedOut' || status === 'withoutCompany';
    previousStatusRef.current = status;
    if (hasNewMembership || (isAccepted && !awaitsMembership)) {
      leaveScreen();
    }
  }, [isAccepted, status, leaveScreen]);
}
