import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';
import type {ScreenName, ScreenParams} from './screenParams';

type SetParams<TName extends ScreenName> = (
  changes: Partial<NonNullable<ScreenParams[TName]>>,
) => void;

/** Returns the parameters of the current screen, and a setter that also updates the URL. */
export function useScreenParams<TName extends ScreenName>(
  name: TName,
): [ScreenParams[TName], SetParams<TName>] {
  const navigation = useNavigation();
  const route = useRoute();
  const setParams = useCallback<SetParams<TName>>(
    changes => navigation.dispatch(CommonActions.setParams(changes)),
    [navigation],
  );
  if (route.name !== name) {
    throw new Error(
      `name (${name}) must be the current screen (${route.name})`,
    );
  }
  return [route.params as ScreenParams[TName], setParams];
}
