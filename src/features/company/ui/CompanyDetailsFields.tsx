import {FormSegmentedField, FormTextField} from '@/shared/form/FormFields';
import {SubmitWarningSheet} from '@/shared/form/SubmitWarningSheet';
import type {WarnedSubmission} from '@/shared/form/useWarnedSubmission';
import {BUSINESS_ENTITY_TYPES} from '@domain/model/company';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {CompanyDetails} from '../model/useCompanyDetailsScreen';

/** The fields that setup and Settings share. It needs a `FormProvider`. */
export function CompanyDetailsFields({
  submission,
}: {
  submission: WarnedSubmission;
}): React.JSX.Element {
  const {t} = useTranslation();
  const {control, setFocus} = useFormContext<CompanyDetails>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('company.name')}
        autoComplete="organization"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('bizRegNo')}
      />
      <FormTextField
        control={control}
        name="bizRegNo"
        label={t('company.bizRegNo')}
        placeholder="000-00-00000"
        inputMode="numeric"
      />
      <FormSegmentedField
        control={control}
        name="businessEntityType"
        label={t('company.businessEntityType')}
        options={BUSINESS_ENTITY_TYPES.map(value => ({
          value,
          label: t(`company.businessEntityTypes.${value}`),
        }))}
      />
      <SubmitWarningSheet submission={submission} />
    </>
  );
}
