import {StorageError} from '@/shared/outbox/storageError';
import {ApiError} from '@domain/api/errors';
import type {TFunction} from 'i18next';

/** Returns the text to show for a failure. The compiler checks that each error code has one. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    return t(`errors.${error.errorCode}`, error.params);
  }
  if (error instanceof StorageError) {
    return t('outbox.storageFailed');
  }
  console.warn(error);
  return t('errors.unexpected');
}
