import {
  APP_URL_PREFIX,
  type RootParams,
} from '@/shared/navigation/rootNavigation';
import type {Section} from '@/shared/navigation/section';
import type {LinkingOptions} from '@react-navigation/native';
import {SECTIONS} from './sections';

function createSectionConfig({screens}: Section): object {
  return {
    initialRouteName: screens[0].name,
    screens: Object.fromEntries(
      screens.map(screen => [screen.name, screen.path]),
    ),
  };
}

/** Gives each screen a URL, in the browser and under the app's own scheme. */
export function createLinkingOptions(
  webUrl: string,
): LinkingOptions<RootParams> {
  const memberConfig = {
    screens: Object.fromEntries(
      SECTIONS.map(section => [section.id, createSectionConfig(section)]),
    ),
  };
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
