import {Button} from '@/shared/ui/Button';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface LocationButtonsProps {
  onCorrectAddress(): void;
  onPickOnMap(): void;
}

export function LocationButtons({
  onCorrectAddress,
  onPickOnMap,
}: LocationButtonsProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      <Button
        title={t('orders.location.correctAddress')}
        variant="neutral"
        className="flex-1"
        onPress={onCorrectAddress}
      />
      <Button
        title={t('orders.location.pickOnMap')}
        className="flex-1"
        onPress={onPickOnMap}
      />
    </View>
  );
}
