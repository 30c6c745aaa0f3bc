import {GeocodingProgress} from '@/entities/order/ui/GeocodingProgress';
import {Notice} from '@/shared/ui/Notice';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BoardProps} from '../model/useBoard';

export const BANNER_CLASS_NAME =
  'rounded-none border-b border-outline px-4 lg:px-6';

export function GeocodingBanner({board}: BoardProps): React.JSX.Element | null {
  return board.geocodingCount === 0 ? null : (
    <View className="border-b border-outline bg-card px-4 py-3 lg:px-6">
      <GeocodingProgress />
    </View>
  );
}

export function ExcludedOrdersNotice({
  board: {excludedCount, openExcludedOrders},
  className = BANNER_CLASS_NAME,
}: BoardProps & {className?: string}): React.JSX.Element | null {
  const {t} = useTranslation();
  return excludedCount === 0 ? null : (
    <Notice
      tone="warning"
      icon={MapPinOff}
      className={className}
      message={t('dispatch.notices.excluded', {count: excludedCount})}
      action={{title: t('dispatch.notices.fix'), onPress: openExcludedOrders}}
    />
  );
}
