import {useWindowDimensions} from 'react-native';

const WIDE_SCREEN_MIN_WIDTH = 1024;

/** A wide screen has a permanent sidebar, tables for lists and dialogs for sheets. */
export function useIsWideScreen(): boolean {
  return useWindowDimensions().width >= WIDE_SCREEN_MIN_WIDTH;
}
