import {useNavigation} from '@react-navigation/native';

/** Returns a `goBack` for the end of a request. It does nothing if the user has already left the screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
