// Hermes has no crypto.getRandomValues, so this import comes first.
import 'react-native-get-random-values';
import {startPhoneApp} from '@/app/startPhoneApp';
import {createFirebaseClient} from '@/shared/api/firebaseClient';
import appSettings from './generated/appSettings.json';

startPhoneApp(
  persistence => createFirebaseClient(appSettings.firebase, persistence),
  appSettings.webUrl,
);
