import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useFormSubmission, type FormSubmission} from './useFormSubmission';
import type {SchemaForm} from './useSchemaForm';

export interface SubmitWarning {
  title: string;
  message: string;
}

export interface WarnedSubmission extends FormSubmission {
  warning: SubmitWarning | null;
  /** Closes the warning and saves. */
  confirmWarning(): void;
  closeWarning(): void;
}

/** Like `useFormSubmission`, but valid input that looks like a typing error opens a warning first. */
export function useWarnedSubmission<TInput extends FieldValues, TOutput>(
  form: SchemaForm<TInput, TOutput>,
  findWarning: (values: TOutput) => SubmitWarning | null,
  saveValues: (values: TOutput) => Promise<unknown>,
): WarnedSubmission {
  const submission = useFormSubmission(form, saveValues);
  const [warning, setWarning] = useState<SubmitWarning | null>(null);

  async function warnOrSubmit(values: TOutput): Promise<void> {
    const newWarning = findWarning(values);
    if (newWarning) {
      setWarning(newWarning);
    } else {
      await submission.submit();
    }
  }

  return {
    ...submission,
    warning,
    submit: () => form.handleSubmit(warnOrSubmit)(),
    confirmWarning() {
      setWarning(null);
      void submission.submit();
    },
    closeWarning: () => setWarning(null),
  };
}
