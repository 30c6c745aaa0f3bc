import {FormDateTimeField, FormTextField} from '@/shared/form/FormFields';
import {Card} from '@/shared/ui/Card';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {OrderForm} from '../../model/useOrderForm';

const WINDOW_FIELDS = ['windowStart', 'windowEnd'] as const;

export function OrderFormFields({form}: {form: OrderForm}): React.JSX.Element {
  const {t} = useTranslation();
  const {control} = form;
  return (
    <>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="label"
          label={t('orders.fields.label')}
          placeholder={t('orders.form.labelPlaceholder')}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('address')}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('orders.fields.address')}
          placeholder={t('orders.form.addressPlaceholder')}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('phoneNumber')}
        />
        <FormTextField
          control={control}
          name="phoneNumber"
          label={t('orders.fields.phoneNumber')}
          placeholder={t('orders.form.optional')}
          autoComplete="off"
          inputMode="tel"
        />
      </Card>
      <Card className="gap-4">
        <FormDateTimeField
          control={control}
          name="serviceDate"
          mode="date"
          label={t('orders.fields.serviceDate')}
        />
        <View className="flex-row flex-wrap gap-x-3 gap-y-4">
          {WINDOW_FIELDS.map(name => (
            <FormDateTimeField
              key={name}
              control={control}
              name={name}
              mode="time"
              label={t(`orders.fields.${name}`)}
              hint={t('orders.form.optional')}
              isOptional
              className="min-w-44 flex-1"
            />
          ))}
        </View>
        <FormTextField
          control={control}
          name="instructions"
          label={t('orders.fields.instructions')}
          placeholder={t('orders.form.optional')}
          multiline
        />
      </Card>
    </>
  );
}
