import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Calls `retry` when the user returns to the screen, which stays mounted while another one changes its data. */
export function useRetryOnFocus(retry: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    let wasBlurred = false;
    const removeBlurListener = navigation.addListener('blur', () => {
      wasBlurred = true;
    });
    const removeFocusListener = navigation.addListener(
      'focus',
      () => wasBlurred && retry(),
    );
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation, retry]);
}
