import {updateOwnProfile} from '@/entities/member/model/updateOwnProfile';
import {useMembership} from '@/shared/auth/useSession';
import {useIsOnline} from '@/shared/connection/useIsOnline';
import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import {nameField} from '@domain/api/accountFields';
import {ApiError} from '@domain/api/errors';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';

const profileSchema = object({name: nameField});

interface ProfileScreenModel {
  form: SchemaForm<{name: string}, {name: string}>;
  submission: FormSubmission;
}

export function useProfileScreen(): ProfileScreenModel {
  const {t} = useTranslation();
  const {firebase, toasts} = useServices();
  const {member} = useMembership();
  const isOnline = useIsOnline();
  const form = useSchemaForm(profileSchema, {name: member.name});
  const submission = useFormSubmission(form, async profile => {
    if (!isOnline) {
      throw new ApiError('unavailable', 'an offline write would stay pending');
    }
    await updateOwnProfile(firebase.firestore, member.id, profile);
    toasts.showToast(t('common.saved'));
  });
  return {form, submission};
}
