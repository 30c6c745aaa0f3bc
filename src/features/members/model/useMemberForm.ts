import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import {memberFieldsSchema} from '@domain/api/accountFields';
import type {Member} from '@domain/model/member';
import {pick} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import type {InferType} from 'yup';

export type MemberFields = InferType<typeof memberFieldsSchema>;

interface MemberFormModel {
  form: SchemaForm<MemberFields, MemberFields>;
  submission: FormSubmission;
}

export function useMemberForm(member: Member): MemberFormModel {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const form = useSchemaForm<MemberFields, MemberFields>(
    memberFieldsSchema,
    pick(member, ['name', 'role', 'defaultVehicleId', 'department']),
  );
  const submission = useFormSubmission(form, async fields => {
    await callApi('updateMember', {...fields, memberId: member.id});
    toasts.showToast(t('common.saved'));
  });
  return {form, submission};
}
