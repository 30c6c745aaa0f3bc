import {Pressable} from 'react-native';

/** Dims the screen behind a sheet. Assistive technology uses the sheet's close button instead. */
export function Backdrop({onPress}: {onPress(): void}): React.JSX.Element {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      className="absolute inset-0 bg-black/50 web:cursor-default"
    />
  );
}
