import {
  useFormSubmission,
  type FormSubmission,
} from '@/shared/form/useFormSubmission';
import type {SchemaForm} from '@/shared/form/useSchemaForm';
import type {ImplausibleValue} from '@domain/trips/plausibility';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';

export interface ValueConfirmation {
  value: ImplausibleValue;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export interface ConfirmedSubmission extends FormSubmission {
  /** Set while the user is asked about an implausible value. */
  confirmation: ValueConfirmation | null;
}

/** Submits like `useFormSubmission`, but first asks about a value that is probably mistyped. */
export function useConfirmedSubmission<TInput extends FieldValues, TOutput>(
  form: SchemaForm<TInput, TOutput>,
  findImplausibleValue: (values: TOutput) => ImplausibleValue | null,
  saveValues: (values: TOutput) => Promise<void>,
): ConfirmedSubmission {
  const submission = useFormSubmission(form, saveValues);
  const [value, setValue] = useState<ImplausibleValue | null>(null);

  async function submitIfPlausible(values: TOutput): Promise<void> {
    const implausibleValue = findImplausibleValue(values);
    if (implausibleValue) {
      setValue(implausibleValue);
    } else {
      await submission.submit();
    }
  }

  return {
    ...submission,
    submit: () => form.handleSubmit(submitIfPlausible)(),
    confirmation: value && {
      value,
      onConfirm: submission.submit,
      onClose: () => setValue(null),
    },
  };
}
