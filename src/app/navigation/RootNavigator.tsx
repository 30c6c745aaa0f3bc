import {SignInScreen} from '@/features/auth/ui/SignInScreen';
import {useSession} from '@/shared/auth/useSession';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {LaunchScreen} from './LaunchScreen';
import {MemberNavigator} from './MemberNavigator';

const Stack = createNativeStackNavigator();

/** Shows the screens that the session's status allows. */
export function RootNavigator(): React.JSX.Element {
  const session = useSession();
  if (session.status === 'loading') {
    return <LaunchScreen />;
  }
  return (
    <Stack.Navigator
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{headerShown: false}}>
      {session.status === 'active' ? (
        <Stack.Screen name="Member">
          {() => <MemberNavigator membership={session} />}
        </Stack.Screen>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
