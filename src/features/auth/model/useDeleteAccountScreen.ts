import type {SessionUser} from '@/shared/auth/session';
import {useServices} from '@/shared/services/ServicesContext';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useAuthForm, type AuthForm} from './useAuthForm';

const confirmationSchema = object({password: string().required()});

export function useDeleteAccountScreen({
  uid,
  email,
}: SessionUser): AuthForm<{password: string}> {
  const {t} = useTranslation();
  const {firebase, callApi, session, getUserStorage, toasts} = useServices();
  return useAuthForm(confirmationSchema, async ({password}) => {
    await signInWithEmailAndPassword(firebase.auth, email, password);
    await callApi('deleteAccount', {});
    await session.signOut();
    await getUserStorage(uid).clear();
    toasts.showToast(t('auth.deletion.done'));
  });
}
