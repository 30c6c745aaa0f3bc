import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {Notice} from '@/shared/ui/Notice';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useGeocoding} from '../model/GeocodingProvider';
import {CountProgress} from './CountProgress';

export function GeocodingProgress(): React.JSX.Element {
  const {t} = useTranslation();
  const {error, retry, ...counts} = useGeocoding();
  return (
    <View className="gap-3">
      <CountProgress title={t('orders.location.progress')} {...counts} />
      {error !== null && (
        <Notice
          message={getErrorMessage(t, error)}
          action={{title: t('common.retry'), onPress: retry}}
        />
      )}
    </View>
  );
}
