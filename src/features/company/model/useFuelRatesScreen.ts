import {useMembership} from '@/shared/auth/useSession';
import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import {fuelRateChangeSchema} from '@domain/api/accountFields';
import type {CallableRequest} from '@domain/api/callables';
import {
  listFuelRatePeriods,
  type FuelRatePeriod,
} from '@domain/company/fuelRates';
import {getFuelRateKrwPerKm} from '@domain/model/company';
import {toKstMonth, type KstMonth} from '@domain/time/kst';
import {useTranslation} from 'react-i18next';

type FuelRateChange = CallableRequest<'setFuelRate'>;
type FuelRateInput = Omit<FuelRateChange, 'rateKrwPerKm'> & {
  rateKrwPerKm: string;
};

interface FuelRatesScreenModel {
  form: SchemaForm<FuelRateInput, FuelRateChange>;
  submission: FormSubmission;
  currentRateKrwPerKm: number;
  periods: FuelRatePeriod[];
  changeMonth(month: KstMonth): void;
}

export function useFuelRatesScreen(): FuelRatesScreenModel {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const {company} = useMembership();
  const currentMonth = toKstMonth(Date.now());
  const form = useSchemaForm<FuelRateInput, FuelRateChange>(
    fuelRateChangeSchema,
    {
      month: currentMonth,
      rateKrwPerKm: '',
      scope: 'onward',
    },
  );
  const submission = useFormSubmission(form, async change => {
    await callApi('setFuelRate', change);
    toasts.showToast(t('company.fuelRate.saved'));
  });
  return {
    form,
    submission,
    currentRateKrwPerKm: getFuelRateKrwPerKm(company, currentMonth),
    periods: listFuelRatePeriods(company.fuelRates),
    changeMonth(month) {
      form.setValue('month', month);
      // By default a past month is a correction, which must not change the months settled since.
      form.setValue('scope', month < currentMonth ? 'singleMonth' : 'onward');
    },
  };
}
