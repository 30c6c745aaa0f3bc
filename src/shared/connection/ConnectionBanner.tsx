import {Icon} from '@/shared/ui/Icon';
import {Text} from '@/shared/ui/Text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from './useIsOnline';

export function ConnectionBanner(): React.JSX.Element | null {
  const {t} = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      className="min-h-11 flex-row items-center gap-2 bg-warningSubtle px-4">
      <Icon icon={CloudOff} size={18} color="warning" />
      <Text className="flex-1 py-2 text-sm font-medium text-warning">
        {t('common.offline')}
      </Text>
    </View>
  );
}
