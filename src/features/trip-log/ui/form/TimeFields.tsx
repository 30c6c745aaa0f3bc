import {FormDateTimeField} from '@/shared/form/FormFields';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TripFormInput} from '../../model/tripForm';
import {endsNextDay} from '../../model/tripTimes';

export function TimeFields(): React.JSX.Element {
  const {t} = useTranslation();
  const {control} = useFormContext<TripFormInput>();
  const [startTime, endTime] = useWatch({
    control,
    name: ['startTime', 'endTime'],
  });
  return (
    <>
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('tripLog.fields.date')}
      />
      <View className="flex-row gap-2">
        <FormDateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t('tripLog.fields.startedAt')}
          className="flex-1"
        />
        <FormDateTimeField
          control={control}
          name="endTime"
          mode="time"
          label={t('tripLog.fields.endedAt')}
          hint={
            endsNextDay({startTime, endTime})
              ? t('tripLog.form.nextDay')
              : undefined
          }
          className="flex-1"
        />
      </View>
    </>
  );
}
