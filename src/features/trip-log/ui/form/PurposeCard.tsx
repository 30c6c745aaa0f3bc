import {PurposeControl} from '@/entities/trip/ui/PurposeControl';
import {FormTextField} from '@/shared/form/FormFields';
import {Card} from '@/shared/ui/Card';
import {Field} from '@/shared/ui/Field';
import {useController, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {TripFormInput} from '../../model/tripForm';

/** The purpose, origin and destination fields. */
export function PurposeCard({hint}: {hint?: string}): React.JSX.Element {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<TripFormInput>();
  const {field} = useController({control, name: 'purpose'});
  return (
    <Card className="gap-4">
      <Field label={t('tripLog.fields.purpose')} hint={hint}>
        <PurposeControl value={field.value} onChange={field.onChange} />
      </Field>
      <View className="flex-row gap-2">
        <FormTextField
          control={control}
          name="originLabel"
          label={t('tripLog.fields.originLabel')}
          className="flex-1"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('destLabel')}
        />
        <FormTextField
          control={control}
          name="destLabel"
          label={t('tripLog.fields.destLabel')}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
