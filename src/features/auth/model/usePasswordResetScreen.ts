import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/ServicesContext';
import {emailField} from '@domain/api/fields';
import {FirebaseError} from 'firebase/app';
import {sendPasswordResetEmail} from 'firebase/auth';
import {object} from 'yup';
import {useAuthForm, type AuthForm} from './useAuthForm';

const passwordResetSchema = object({email: emailField});

export function usePasswordResetScreen(): AuthForm<{email: string}> {
  const {auth} = useServices().firebase;
  const language = useLanguage();
  return useAuthForm(passwordResetSchema, async ({email}) => {
    auth.languageCode = language;
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // An unknown address gets the same answer as a known one.
      if (
        !(error instanceof FirebaseError) ||
        error.code !== 'auth/user-not-found'
      ) {
        throw error;
      }
    }
  });
}
