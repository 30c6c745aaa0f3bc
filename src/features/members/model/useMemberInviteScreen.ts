import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import {inviteFieldsSchema} from '@domain/api/accountFields';
import type {CallableRequest} from '@domain/api/callables';
import {useState} from 'react';
import type {IssuedInvite} from './useInviteSharing';

type InviteFields = CallableRequest<'issueInvite'>;

const EMPTY_VALUES: InviteFields = {
  email: '',
  name: '',
  role: 'driver',
  defaultVehicleId: null,
  department: null,
};

interface MemberInviteScreenModel {
  form: SchemaForm<InviteFields, InviteFields>;
  submission: FormSubmission;
  issuedInvite: IssuedInvite | null;
}

export function useMemberInviteScreen(): MemberInviteScreenModel {
  const {callApi} = useServices();
  const [issuedInvite, setIssuedInvite] = useState<IssuedInvite | null>(null);
  const form = useSchemaForm(inviteFieldsSchema, EMPTY_VALUES);
  const submission = useFormSubmission(form, async fields => {
    const {token} = await callApi('issueInvite', fields);
    setIssuedInvite({...fields, token});
  });
  return {form, submission, issuedInvite};
}
