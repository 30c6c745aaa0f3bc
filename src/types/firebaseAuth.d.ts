import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// The package exports this function on React Native, but its types describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
