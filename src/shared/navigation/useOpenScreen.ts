import {CommonActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ScreenName, ScreenParams} from './screenParams';
import {useSections} from './section';

type ParamsArgument<TName extends ScreenName> =
  undefined extends ScreenParams[TName]
    ? [params?: ScreenParams[TName]]
    : [params: ScreenParams[TName]];

type OpenScreen = <TName extends ScreenName>(
  name: TName,
  ...args: ParamsArgument<TName>
) => void;

/** Returns a function that opens a screen of any section, above that section's first screen. */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  const sections = useSections();

  return useCallback<OpenScreen>(
    (name, ...[params]) => {
      const section = sections.find(({screens}) =>
        screens.some(screen => screen.name === name),
      );
      if (!section) {
        throw new Error(`screen ${name} is not available to this member`);
      }
      navigation.dispatch(
        CommonActions.navigate('Member', {
          screen: section.id,
          params: {
            screen: name,
            params,
            initial: section.screens[0].name === name,
            pop: true,
          },
        }),
      );
    },
    [navigation, sections],
  );
}
