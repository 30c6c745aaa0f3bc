import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {FirebaseError} from 'firebase/app';
import type {ParseKeys, TFunction} from 'i18next';

const MESSAGE_KEYS: Partial<Record<string, ParseKeys>> = {
  'auth/invalid-credential': 'auth.wrongCredentials',
  'auth/wrong-password': 'auth.wrongCredentials',
  'auth/user-not-found': 'auth.wrongCredentials',
  'auth/invalid-email': 'validation.email',
  'auth/email-already-in-use': 'errors.accountExists',
  'auth/user-disabled': 'errors.memberInactive',
  'auth/too-many-requests': 'auth.tooManyAttempts',
  'auth/network-request-failed': 'errors.unavailable',
};

export function getAuthErrorMessage(t: TFunction, error: unknown): string {
  const messageKey =
    error instanceof FirebaseError ? MESSAGE_KEYS[error.code] : undefined;
  return messageKey ? t(messageKey) : getErrorMessage(t, error);
}
