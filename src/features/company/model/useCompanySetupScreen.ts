import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {
  useWarnedSubmission,
  type WarnedSubmission,
} from '@/shared/form/useWarnedSubmission';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/ServicesContext';
import {companySetupSchema} from '@domain/api/accountFields';
import {useTranslation} from 'react-i18next';
import type {InferType} from 'yup';
import {findChecksumWarning} from './findChecksumWarning';

const EMPTY_VALUES = {
  adminName: '',
  name: '',
  bizRegNo: '',
  businessEntityType: 'corporation',
  rateKrwPerKm: '',
};

interface CompanySetupScreenModel {
  form: SchemaForm<typeof EMPTY_VALUES, InferType<typeof companySetupSchema>>;
  submission: WarnedSubmission;
}

/** `onSubmit` runs before the request, because the new membership can arrive before the response. */
export function useCompanySetupScreen(
  onSubmit: () => void,
): CompanySetupScreenModel {
  const {t} = useTranslation();
  const {callApi} = useServices();
  const language = useLanguage();
  const form = useSchemaForm(companySetupSchema, EMPTY_VALUES);
  const submission = useWarnedSubmission(
    form,
    ({bizRegNo}) => findChecksumWarning(t, bizRegNo),
    fields => {
      onSubmit();
      return callApi('createCompany', {...fields, language});
    },
  );
  return {form, submission};
}
