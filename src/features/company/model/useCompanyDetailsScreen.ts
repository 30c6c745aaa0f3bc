import {useMembership} from '@/shared/auth/useSession';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {
  useWarnedSubmission,
  type WarnedSubmission,
} from '@/shared/form/useWarnedSubmission';
import {useServices} from '@/shared/services/ServicesContext';
import {companyDetailsSchema} from '@domain/api/accountFields';
import type {CallableRequest} from '@domain/api/callables';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {findChecksumWarning} from './findChecksumWarning';

export type CompanyDetails = CallableRequest<'updateCompany'>;

interface CompanyDetailsScreenModel {
  form: SchemaForm<CompanyDetails, CompanyDetails>;
  submission: WarnedSubmission;
}

export function useCompanyDetailsScreen(): CompanyDetailsScreenModel {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const {company} = useMembership();
  const form = useSchemaForm<CompanyDetails, CompanyDetails>(
    companyDetailsSchema,
    pick(company, ['name', 'bizRegNo', 'businessEntityType']),
  );
  const submission = useWarnedSubmission(
    form,
    ({bizRegNo}) =>
      bizRegNo === company.bizRegNo ? null : findChecksumWarning(t, bizRegNo),
    async details => {
      await callApi('updateCompany', details);
      toasts.showToast(t('common.saved'));
    },
  );
  return {form, submission};
}
