import {createAppRuntime} from '@/app/createAppRuntime';
import {createFirebaseClient} from '@/shared/api/firebaseClient';
import {createWebAdapters} from '@/shared/platform/web/createWebAdapters';
import {indexedDBLocalPersistence} from 'firebase/auth';
import appSettings from '../generated/appSettings.json';
import {mountApp} from './mountApp';

mountApp(
  createAppRuntime({
    firebase: createFirebaseClient(
      appSettings.firebase,
      indexedDBLocalPersistence,
    ),
    webUrl: appSettings.webUrl,
    platform: createWebAdapters(),
    phone: null,
  }),
);
