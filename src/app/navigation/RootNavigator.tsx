import {DeleteAccountScreen} from '@/features/auth/ui/DeleteAccountScreen';
import {InviteScreen} from '@/features/auth/ui/InviteScreen';
import {PasswordResetScreen} from '@/features/auth/ui/PasswordResetScreen';
import {SignInScreen} from '@/features/auth/ui/SignInScreen';
import {SignUpScreen} from '@/features/auth/ui/SignUpScreen';
import {SignOutSheet} from '@/features/settings/ui/SignOutSheet';
import {useSession} from '@/shared/auth/useSession';
import type {RootParams} from '@/shared/navigation/rootNavigation';
import {useServices} from '@/shared/services/ServicesContext';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {LaunchScreen} from './LaunchScreen';
import {canOpenDrawer, MembershipGate} from './MembershipGate';

const Stack = createNativeStackNavigator<RootParams>();

/** Shows the screens that the session's status allows. */
export function RootNavigator(): React.JSX.Element {
  const session = useSession();
  const isPhone = useServices().phone !== null;
  const statusBarStyle = useTheme().colorScheme === 'dark' ? 'light' : 'dark';
  if (session.status === 'loading') {
    return <LaunchScreen />;
  }
  const hasBrandHeader =
    session.status === 'active' && canOpenDrawer(session.member, isPhone);

  return (
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{headerShown: false, statusBarStyle}}>
      {session.status === 'signedOut' ? (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      ) : (
        <>
          <Stack.Screen
            name="Member"
            options={hasBrandHeader ? {statusBarStyle: 'light'} : {}}>
            {() => <MembershipGate session={session} />}
          </Stack.Screen>
          <Stack.Screen name="DeleteAccount">
            {() => <DeleteAccountScreen session={session} />}
          </Stack.Screen>
        </>
      )}
      <Stack.Screen name="Invite">
        {({route: {params}}) => (
          <InviteScreen
            key={params.token}
            token={params.token}
            SignOutSheet={SignOutSheet}
          />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
