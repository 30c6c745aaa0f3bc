import {noop} from 'es-toolkit';
import {NativeModules} from 'react-native';

// The native halves of the libraries that the phone entry point loads. Import this file before them.

const EMITTER_METHODS = {addListener: noop, removeListeners: noop};

const storedValues = new Map();
const secrets = new Map();

Object.assign(NativeModules, {
  ReactNativeFs: {...EMITTER_METHODS, getConstants: () => ({})},
  RNAsyncStorage: {
    getKeys: async () => [...storedValues.keys()],
    getValues: async (_database, keys) =>
      keys.map(key => ({key, value: storedValues.get(key)})),
    setValues: async (_database, entries) =>
      entries.forEach(({key, value}) => storedValues.set(key, value)),
    removeValues: async (_database, keys) =>
      keys.forEach(key => storedValues.delete(key)),
  },
  RNBackgroundTimer: {
    ...EMITTER_METHODS,
    start: noop,
    stop: noop,
    setTimeout: noop,
  },
  RNCClipboard: EMITTER_METHODS,
  RNCGeolocation: {
    ...EMITTER_METHODS,
    setConfiguration: noop,
    startObserving: jest.fn(),
    stopObserving: noop,
  },
  RNCNetInfo: {
    ...EMITTER_METHODS,
    configure: noop,
    getCurrentState: async () => ({type: 'cellular', isConnected: true}),
  },
  RNCWebViewModule: {},
  RNDeviceInfo: {
    ...EMITTER_METHODS,
    getUniqueIdSync: () => 'FCDBD8EF-62FC-4ECB-B2F5-92C9E79AC7F9',
    isLocationEnabled: async () => true,
  },
  RNDocumentPicker: {},
  RNKeychainManager: {
    getGenericPasswordForOptions: async ({service}) =>
      secrets.get(service) ?? false,
    setGenericPasswordForOptions: async ({service}, _username, password) =>
      secrets.set(service, {password}),
  },
  RNLocalize: {getLocales: () => [{languageCode: 'ko', languageTag: 'ko-KR'}]},
  RNPermissions: {
    check: async () => 'granted',
    checkLocationAccuracy: async () => 'full',
    checkNotifications: async () => ({status: 'granted', settings: {}}),
  },
  RNShare: {getConstants: () => ({})},
});
