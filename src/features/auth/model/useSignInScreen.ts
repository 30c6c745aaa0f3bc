import {useServices} from '@/shared/services/ServicesContext';
import {emailField} from '@domain/api/fields';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {object, string} from 'yup';
import {useAuthForm, type AuthForm, type Credentials} from './useAuthForm';

const signInSchema = object({email: emailField, password: string().required()});

export function useSignInScreen(): AuthForm<Credentials> {
  const {auth} = useServices().firebase;
  return useAuthForm(signInSchema, ({email, password}) =>
    signInWithEmailAndPassword(auth, email, password),
  );
}
