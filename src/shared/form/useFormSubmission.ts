import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SchemaForm} from './useSchemaForm';

export interface FormSubmission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  isSaved: boolean;
  hasUnsavedChanges: boolean;
  hasInvalidFields: boolean;
  /** Why the last submission failed. The form keeps its values. */
  errorMessage: string | null;
}

/** Validates `form` and passes its parsed values to `saveValues`. */
export function useFormSubmission<TInput extends FieldValues, TOutput>(
  form: SchemaForm<TInput, TOutput>,
  saveValues: (values: TOutput) => Promise<unknown>,
  translateError: (t: TFunction, error: unknown) => string = getErrorMessage,
): FormSubmission {
  const {t} = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function saveValidValues(values: TOutput): Promise<void> {
    setErrorMessage(null);
    try {
      await saveValues(values);
      setIsSaved(true);
    } catch (error) {
      setErrorMessage(translateError(t, error));
    }
  }

  const {run, isRunning} = useAsyncAction(() =>
    form.handleSubmit(saveValidValues)(),
  );
  return {
    submit: run,
    isSubmitting: isRunning,
    isSaved,
    hasUnsavedChanges: form.formState.isDirty && !isSaved,
    hasInvalidFields: Object.keys(form.formState.errors).length > 0,
    errorMessage,
  };
}
