import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import {usePreferences} from '@/shared/preferences/usePreferences';
import {mapKeys, mapValues} from 'es-toolkit';
import {vars} from 'nativewind';
import {useMemo, type PropsWithChildren} from 'react';
import {useColorScheme, View} from 'react-native';
import {PALETTES, type ColorScheme, type Palette} from './palette';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

const CSS_VARIABLES = mapValues(PALETTES, palette =>
  vars(mapKeys(palette, (_color, token) => `--color-${token}`)),
);

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export {useTheme};

/** Provides the palette to colour classes such as `bg-card`, and to `useTheme`. */
export function ThemeProvider({
  children,
}: PropsWithChildren): React.JSX.Element {
  const preference = usePreferences().theme;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(
    () => ({colorScheme, colors: PALETTES[colorScheme]}),
    [colorScheme],
  );

  return (
    <ThemeContext value={theme}>
      <View style={CSS_VARIABLES[colorScheme]} className="flex-1 bg-background">
        {children}
      </View>
    </ThemeContext>
  );
}
