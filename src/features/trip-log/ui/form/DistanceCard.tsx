import {FormSegmentedField, FormTextField} from '@/shared/form/FormFields';
import {formatKm} from '@/shared/i18n/formatters';
import {Card} from '@/shared/ui/Card';
import type {Vehicle} from '@domain/model/vehicle';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ENTRY_MODES, type TripCreateInput} from '../../model/tripCreateForm';
import {ReadingFields} from './ReadingFields';

interface DistanceCardProps {
  vehicle: Vehicle;
  onSubmit(): unknown;
}

/** Takes a forgotten trip's distance, or its two readings. */
export function DistanceCard({
  vehicle,
  onSubmit,
}: DistanceCardProps): React.JSX.Element {
  const {t} = useTranslation();
  const {control} = useFormContext<TripCreateInput>();
  const entryMode = useWatch({control, name: 'entryMode'});
  const options = ENTRY_MODES.map(value => ({
    value,
    label: t(`tripLog.form.entryModes.${value}`),
  }));
  const hint =
    entryMode === 'distance'
      ? t('tripLog.form.distanceHint')
      : t('tripLog.form.currentOdometer', {
          reading: formatKm(vehicle.odometerKm),
        });

  return (
    <Card className="gap-4">
      <FormSegmentedField
        control={control}
        name="entryMode"
        label={t('tripLog.form.entryMode')}
        hint={hint}
        options={options}
      />
      {entryMode === 'distance' ? (
        <FormTextField
          control={control}
          name="distanceKm"
          label={t('tripLog.fields.distanceKm')}
          inputMode="decimal"
          unit="km"
          onSubmitEditing={onSubmit}
        />
      ) : (
        <ReadingFields onSubmit={onSubmit} />
      )}
    </Card>
  );
}
