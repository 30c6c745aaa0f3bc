import {PurposeControl} from '@/entities/trip/ui/PurposeControl';
import {useIsOnline} from '@/shared/connection/useIsOnline';
import {Text} from '@/shared/ui/Text';
import type {Trip, TripPurpose} from '@domain/model/trip';
import {canMakePurposeRule} from '@domain/trips/purposeRules';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface TripPurposeFieldProps {
  trip: Trip;
  onChange(purpose: TripPurpose): unknown;
}

export function TripPurposeField({
  trip,
  onChange,
}: TripPurposeFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const onlineHint = canMakePurposeRule(trip)
    ? t('tripLog.form.purposeHint')
    : t('tracking.summary.purposeHint');

  return (
    <View className="gap-2">
      <Text className="text-sm font-medium">{t('tripLog.fields.purpose')}</Text>
      <PurposeControl value={trip.purpose} onChange={onChange} />
      <Text className="text-xs text-foregroundMuted">
        {isOnline ? onlineHint : t('tracking.summary.offlineHint')}
      </Text>
    </View>
  );
}
