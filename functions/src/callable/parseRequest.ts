import {ApiError} from '@domain/api/errors';
import {ValidationError, type AnyObjectSchema, type InferType} from 'yup';

export function parseRequest<TSchema extends AnyObjectSchema>(
  schema: TSchema,
  request: unknown,
): InferType<TSchema> {
  try {
    return schema.validateSync(request, {stripUnknown: true});
  } catch (error) {
    throw error instanceof ValidationError
      ? new ApiError('invalidRequest', error.message)
      : error;
  }
}
