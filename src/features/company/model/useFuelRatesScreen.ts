import {useMembership} from '@/shared/auth/useSession';
import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useMonthParam} from '@/shared/navigation/useMonthParam';
import {useServices} from '@/shared/services/ServicesContext';
import {fuelRateChangeSchema} from '@domain/api/accountFields';
import type {CallableRequest} from '@domain/api/callables';
import {
  listFuelRatePeriods,
  type FuelRatePeriod,
} from '@domain/company/fuelRates';
import {getFuelRateKrwPerKm} from '@domain/model/company';
import type {KstMonth} from '@domain/time/kst';
import {useTranslation} from 'react-i18next';

type FuelRateChange = CallableRequest<'setFuelRate'>;
type FuelRateInput = Omit<FuelRateChange, 'rateKrwPerKm'> & {
  rateKrwPerKm: string;
};

interface FuelRatesScreenModel {
  form: SchemaForm<FuelRateInput, FuelRateChange>;
  submission: FormSubmission;
  getRateKrwPerKm(month: KstMonth): number;
  periods: FuelRatePeriod[];
  changeMonth(month: KstMonth): void;
}

/** A past month is a correction, which must not change the months settled since. */
function getDefaultScope(
  month: KstMonth,
  currentMonth: KstMonth,
): FuelRateChange['scope'] {
  return month < currentMonth ? 'singleMonth' : 'onward';
}

export function useFuelRatesScreen(
  monthParam: string | undefined,
): FuelRatesScreenModel {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const {company} = useMembership();
  const {month: initialMonth, currentMonth} = useMonthParam(monthParam);
  const form = useSchemaForm<FuelRateInput, FuelRateChange>(
    fuelRateChangeSchema,
    {
      month: initialMonth,
      rateKrwPerKm: '',
      scope: getDefaultScope(initialMonth, currentMonth),
    },
  );
  const submission = useFormSubmission(form, async change => {
    await callApi('setFuelRate', change);
    toasts.showToast(t('company.fuelRate.saved'));
  });
  return {
    form,
    submission,
    getRateKrwPerKm: month => getFuelRateKrwPerKm(company, month),
    periods: listFuelRatePeriods(company.fuelRates),
    changeMonth(month) {
      form.setValue('month', month);
      form.setValue('scope', getDefaultScope(month, currentMonth));
    },
  };
}
