import {useServices} from '@/shared/services/ServicesContext';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {OverlayProvider} from '@gluestack-ui/core/overlay/aria';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createLinkingOptions} from './linking';

export function NavigationProvider({
  children,
}: PropsWithChildren): React.JSX.Element {
  const {t} = useTranslation();
  const {webUrl} = useServices();
  const {colors, colorScheme} = useTheme();
  const linking = useMemo(() => createLinkingOptions(webUrl), [webUrl]);
  const theme = useMemo<Theme>(
    () => ({
      fonts: DefaultTheme.fonts,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.brand,
        background: colors.background,
        card: colors.background,
        text: colors.foreground,
        border: colors.outline,
        notification: colors.error,
      },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: options =>
          [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}>
      <View className="flex-1">
        <OverlayProvider>{children}</OverlayProvider>
      </View>
    </NavigationContainer>
  );
}
