import {useTheme} from '@/shared/theme/ThemeProvider';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

/** Covers the map while auto dispatch runs. */
export function RunningIndicator(): React.JSX.Element {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View className="absolute inset-0 items-center justify-center bg-black/20 px-4">
      <View
        aria-live="polite"
        className="flex-row items-center gap-3 rounded-2xl bg-card px-5 py-4 shadow-lg">
        <ActivityIndicator aria-hidden color={colors.brandText} />
        <Text className="shrink font-bold">{t('dispatch.running')}</Text>
      </View>
    </View>
  );
}
