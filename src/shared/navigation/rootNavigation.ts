import {useSession} from '@/shared/auth/useSession';
import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useCallback} from 'react';

export const APP_URL_PREFIX = 'gilog://';

/** The screens of the root stack. `Member` holds the drawer, or the screen that explains its absence. */
export type RootParams = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: undefined;
  Invite: {token: string};
  Member: undefined;
  DeleteAccount: undefined;
};

export function getInvitePath(token: string): string {
  return `invite/${encodeURIComponent(token)}`;
}

export function useRootNavigation(): NavigationProp<RootParams> {
  return useNavigation<NavigationProp<RootParams>>();
}

/** Returns a function that leaves a root screen, also one that a link opened with no screen under it. */
export function useLeaveRootScreen(): () => void {
  const navigation = useRootNavigation();
  const firstScreen = useSession().status === 'signedOut' ? 'SignIn' : 'Member';
  return useCallback(() => {
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      navigation.reset({routes: [{name: firstScreen}]});
    }
  }, [navigation, firstScreen]);
}
