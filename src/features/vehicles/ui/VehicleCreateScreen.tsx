import {FormSelectField, FormTextField} from '@/shared/form/FormFields';
import {FormScreen} from '@/shared/form/FormScreen';
import {Card} from '@/shared/ui/Card';
import {FUEL_TYPES} from '@domain/model/vehicle';
import {useTranslation} from 'react-i18next';
import {useVehicleCreateScreen} from '../model/useVehicleCreateScreen';

export function VehicleCreateScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {form, submission} = useVehicleCreateScreen();
  const {control} = form;
  const fuelOptions = FUEL_TYPES.map(value => ({
    value,
    label: t(`vehicles.fuelTypes.${value}`),
  }));

  return (
    <FormScreen title={t('vehicles.add')} submission={submission}>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="plate"
          label={t('vehicles.plate')}
          placeholder="12가3456"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('model')}
        />
        <FormTextField
          control={control}
          name="model"
          label={t('vehicles.model')}
          placeholder={t('vehicles.modelPlaceholder')}
        />
        <FormSelectField
          control={control}
          name="fuelType"
          label={t('vehicles.fuelType')}
          options={fuelOptions}
        />
        <FormTextField
          control={control}
          name="initialOdometerKm"
          label={t('vehicles.initialOdometer')}
          hint={t('vehicles.initialOdometerHint')}
          inputMode="decimal"
          unit="km"
          onSubmitEditing={submission.submit}
        />
      </Card>
    </FormScreen>
  );
}
