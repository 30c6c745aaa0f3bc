import {useDisclosure, type Disclosure} from '@/shared/lib/useDisclosure';
import type {FieldValues} from 'react-hook-form';
import {useFormSubmission, type FormSubmission} from './useFormSubmission';
import type {SchemaForm} from './useSchemaForm';

export interface WarnedSubmission extends FormSubmission {
  warning: Disclosure;
  /** Closes the warning and saves. */
  confirmWarning(): void;
}

/** Like `useFormSubmission`, but valid input that looks like a typing error opens a warning first. */
export function useWarnedSubmission<TInput extends FieldValues, TOutput>(
  form: SchemaForm<TInput, TOutput>,
  needsWarning: (input: TInput) => boolean,
  saveValues: (values: TOutput) => Promise<unknown>,
): WarnedSubmission {
  const submission = useFormSubmission(form, saveValues);
  const warning = useDisclosure();
  return {
    ...submission,
    warning,
    submit: () =>
      needsWarning(form.getValues())
        ? form.handleSubmit(warning.open)()
        : submission.submit(),
    confirmWarning() {
      warning.close();
      void submission.submit();
    },
  };
}
