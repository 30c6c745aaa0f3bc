import type {FirebaseClient} from '@/shared/api/firebaseClient';
import {createNativeAdapters} from '@/shared/platform/native/createNativeAdapters';
import {createPhoneAdapters} from '@/shared/platform/native/createPhoneAdapters';
import {nativeComponents} from '@/shared/platform/native/nativeComponents';
import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import '../../global.css';
import {App} from './App';
import {createAppRuntime} from './createAppRuntime';

/** Starts the app with the native adapters. The production and development entry points differ only in the server. */
export function startPhoneApp(
  createFirebase: (persistence: Persistence) => FirebaseClient,
  webUrl: string,
): void {
  const platform = createNativeAdapters();
  const firebase = createFirebase(getReactNativePersistence(platform.storage));
  const runtime = createAppRuntime({
    firebase,
    webUrl,
    platform,
    phone: createPhoneAdapters(),
  });

  function PhoneApp(): React.JSX.Element {
    return <App runtime={runtime} components={nativeComponents} />;
  }
  AppRegistry.registerComponent(appName, () => PhoneApp);
}
