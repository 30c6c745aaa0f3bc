import type {SessionService} from '@/shared/auth/sessionService';
import type {DeviceAdapter} from '@/shared/platform/adapters';
import type {PreferencesService} from '@/shared/preferences/preferencesService';
import type {Language} from '@domain/model/member';
import {createInstance, type i18n} from 'i18next';
import {en} from './en';
import {ko} from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/** Returns an instance that follows the chosen language, else the member's, else the device's. */
export function createI18n(
  preferences: PreferencesService,
  session: SessionService,
  device: DeviceAdapter,
): i18n {
  function selectLanguage(): Language {
    const currentSession = session.store.getState();
    const memberLanguage =
      'member' in currentSession ? currentSession.member.language : null;
    return (
      preferences.store.getState().language ??
      memberLanguage ??
      device.getLanguage()
    );
  }

  const instance = createInstance();
  void instance.init({
    lng: selectLanguage(),
    resources: {ko: {translation: ko}, en: {translation: en}},
    initAsync: false,
    // React renders strings as text.
    interpolation: {escapeValue: false},
  });

  function updateLanguage(): void {
    if (instance.language !== selectLanguage()) {
      void instance.changeLanguage(selectLanguage());
    }
  }
  preferences.store.subscribe(updateLanguage);
  session.store.subscribe(updateLanguage);
  return instance;
}
