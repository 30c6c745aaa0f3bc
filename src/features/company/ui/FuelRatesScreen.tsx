import {FormSegmentedField, FormTextField} from '@/shared/form/FormFields';
import {FormScreen} from '@/shared/form/FormScreen';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Card} from '@/shared/ui/Card';
import {Field} from '@/shared/ui/Field';
import {MonthStepper} from '@/shared/ui/MonthStepper';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import {Text} from '@/shared/ui/Text';
import {FUEL_RATE_SCOPES} from '@domain/company/fuelRates';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useFuelRatesScreen} from '../model/useFuelRatesScreen';
import {FuelRateHistory} from './FuelRateHistory';

export function FuelRatesScreen({
  monthParam,
}: {
  monthParam?: string;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {formatKrw, formatMonth} = useFormatters();
  const {form, submission, getRateKrwPerKm, periods, changeMonth} =
    useFuelRatesScreen(monthParam);
  const {control} = form;
  const [month, scope] = useWatch({control, name: ['month', 'scope']});

  return (
    <FormScreen title={t('company.fuelRate.title')} submission={submission}>
      <Card className="gap-1 rounded-3xl p-5">
        <Text className="text-sm text-foregroundMuted">
          {t('company.fuelRate.current', {month: formatMonth(month)})}
        </Text>
        <Text className="text-3xl font-bold">
          {formatKrw(getRateKrwPerKm(month))}
          <Text className="font-normal text-foregroundMuted"> / km</Text>
        </Text>
        <Text className="text-sm text-foregroundMuted">
          {t('company.fuelRate.hint')}
        </Text>
      </Card>

      <SectionHeading title={t('company.fuelRate.change')} />
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="rateKrwPerKm"
          label={t('company.fuelRate.newRate')}
          unit={t('company.fuelRate.unit')}
          inputMode="numeric"
        />
        <Field label={t('company.fuelRate.month')}>
          <MonthStepper value={month} onChange={changeMonth} />
        </Field>
        <FormSegmentedField
          control={control}
          name="scope"
          label={t('company.fuelRate.scope')}
          hint={t(`company.fuelRate.scopeHints.${scope}`, {
            month: formatMonth(month),
          })}
          options={FUEL_RATE_SCOPES.map(value => ({
            value,
            label: t(`company.fuelRate.scopes.${value}`),
          }))}
        />
      </Card>

      <SectionHeading title={t('company.fuelRate.history')} />
      <FuelRateHistory periods={periods} />
    </FormScreen>
  );
}
