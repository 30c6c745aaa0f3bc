import type {Section} from '@/shared/navigation/section';
import type {LinkingOptions, ParamListBase} from '@react-navigation/native';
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
): LinkingOptions<ParamListBase> {
  const memberConfig = {
    screens: Object.fromEntries(
      SECTIONS.map(section => [section.id, createSectionConfig(section)]),
    ),
  };
  return {
    prefixes: ['gilog://', webUrl],
    config: {screens: {SignIn: 'sign-in', Member: {path: '', ...memberConfig}}},
  };
}
