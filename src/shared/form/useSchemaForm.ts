import {toNestErrors} from '@hookform/resolvers';
import type {TFunction} from 'i18next';
import {
  useForm,
  type FieldError,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ValidationError, type Schema} from 'yup';
import {getValidationMessage} from './getValidationMessage';

/** A form holds what the user typed (`TInput`), and submits what the schema makes of it (`TOutput`). */
export type SchemaForm<TInput extends FieldValues, TOutput> = UseFormReturn<
  TInput,
  unknown,
  TOutput
>;

// The library's yupResolver drops an error's params, which the translations need.
function createResolver<TInput extends FieldValues, TOutput>(
  schema: Schema<TOutput>,
  t: TFunction,
): Resolver<TInput, unknown, TOutput> {
  return (values, _context, options) => {
    try {
      return {
        values: schema.validateSync(values, {
          abortEarly: false,
          stripUnknown: true,
        }),
        errors: {},
      };
    } catch (error) {
      if (!(error instanceof ValidationError)) {
        throw error;
      }
      const errorsByPath: Record<string, FieldError> = {};
      for (const fieldError of error.inner) {
        errorsByPath[fieldError.path || 'root'] ??= {
          type: 'validate',
          message: getValidationMessage(t, fieldError),
        };
      }
      return {values: {}, errors: toNestErrors(errorsByPath, options)};
    }
  };
}

/**
 * Returns a form that validates with a schema of `domain/api`, with errors in the user's language.
 * Untouched fields follow `values`, so that saving does not undo a change that was made elsewhere.
 */
export function useSchemaForm<TInput extends FieldValues, TOutput>(
  schema: Schema<TOutput>,
  values: TInput,
): SchemaForm<TInput, TOutput> {
  const {t} = useTranslation();
  return useForm<TInput, unknown, TOutput>({
    values,
    resetOptions: {
      keepDirtyValues: true,
      keepDirty: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
    resolver: createResolver(schema, t),
  });
}
