import {
  APP_URL_PREFIX,
  type RootParams,
} from '@/shared/navigation/rootNavigation';
import type {LinkingOptions} from '@react-navigation/native';
import {mapValues} from 'es-toolkit';
import {SCREEN_PATHS, type ScreenPaths} from './screenPaths';

function createSectionConfig(paths: ScreenPaths): object {
  return {initialRouteName: Object.keys(paths)[0], screens: paths};
}

/** Gives each screen a URL, in the browser and under the app's own scheme. */
export function createLinkingOptions(
  webUrl: string,
): LinkingOptions<RootParams> {
  const memberConfig = {screens: mapValues(SCREEN_PATHS, createSectionConfig)};
  return {
    prefixes: [APP_URL_PREFIX, webUrl],
    config: {
      screens: {
        SignIn: 'sign-in',
        SignUp: 'sign-up',
        PasswordReset: 'reset-password',
        Invite: 'invite/:token',
        DeleteAccount: 'delete-account',
        Member: {path: '', ...memberConfig},
      },
    },
  };
}
