import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import {useServices} from '@/shared/services/ServicesContext';
import {emailField} from '@domain/api/fields';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {object, string, type InferType} from 'yup';
import {getAuthErrorMessage} from './getAuthErrorMessage';

const credentialsSchema = object({
  email: emailField,
  password: string().required(),
});
type Credentials = InferType<typeof credentialsSchema>;

interface SignInScreenModel {
  form: SchemaForm<Credentials, Credentials>;
  submission: FormSubmission;
}

export function useSignInScreen(): SignInScreenModel {
  const {firebase} = useServices();
  const form = useSchemaForm(credentialsSchema, {email: '', password: ''});
  const submission = useFormSubmission(
    form,
    ({email, password}) =>
      signInWithEmailAndPassword(firebase.auth, email, password),
    getAuthErrorMessage,
  );
  return {form, submission};
}
