import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import {useSchemaForm, type SchemaForm} from '@/shared/form/useSchemaForm';
import type {Schema} from 'yup';
import {getAuthErrorMessage} from './getAuthErrorMessage';

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthForm<TValues> {
  form: SchemaForm<Credentials, TValues>;
  submission: FormSubmission;
}

/** Returns a form for the credentials that `schema` has, which translates Firebase Authentication's errors. */
export function useAuthForm<TValues extends Partial<Credentials>>(
  schema: Schema<TValues>,
  submitValues: (values: TValues) => Promise<unknown>,
): AuthForm<TValues> {
  const form = useSchemaForm(schema, {email: '', password: ''});
  return {
    form,
    submission: useFormSubmission(form, submitValues, getAuthErrorMessage),
  };
}
