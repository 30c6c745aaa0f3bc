import {Logo} from '@/shared/ui/Logo';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** Continues the native launch screen until the session is known. */
export function LaunchScreen(): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center">
      <Logo size={96} />
    </View>
  );
}
