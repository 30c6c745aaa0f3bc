import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {MonthStepper} from '@/shared/ui/MonthStepper';
import {Select} from '@/shared/ui/Select';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TripLogFilters} from '../../model/useTripLogFilters';

export function TripFilterBar({
  filters: {month, vehicle, driver},
}: {
  filters: TripLogFilters;
}): React.JSX.Element {
  const {t} = useTranslation();
  const isWideScreen = useIsWideScreen();
  const selectClassName = isWideScreen ? 'w-48' : 'grow';
  return (
    <View className="flex-row flex-wrap gap-2">
      <MonthStepper
        {...month}
        className={isWideScreen ? 'w-64' : cn('grow-[8]', driver && 'w-full')}
      />
      <Select
        {...vehicle}
        label={t('tripLog.fields.vehicleId')}
        className={selectClassName}
      />
      {driver && (
        <Select
          {...driver}
          label={t('tripLog.fields.driverId')}
          className={cn('shrink', selectClassName)}
        />
      )}
    </View>
  );
}
