import {useServices} from '@/shared/services/ServicesContext';
import {newPasswordField} from '@domain/api/accountFields';
import {emailField} from '@domain/api/fields';
import {createUserWithEmailAndPassword} from 'firebase/auth';
import {object} from 'yup';
import {useAuthForm, type AuthForm, type Credentials} from './useAuthForm';

const signUpSchema = object({email: emailField, password: newPasswordField});

export function useSignUpScreen(): AuthForm<Credentials> {
  const {auth} = useServices().firebase;
  return useAuthForm(signUpSchema, ({email, password}) =>
    createUserWithEmailAndPassword(auth, email, password),
  );
}
