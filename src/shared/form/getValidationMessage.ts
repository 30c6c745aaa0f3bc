import {en} from '@/shared/i18n/en';
import type {TFunction} from 'i18next';
import type {ValidationError} from 'yup';

type ValidationKey = keyof typeof en.validation;

function isValidationKey(testName: string): testName is ValidationKey {
  return Object.hasOwn(en.validation, testName);
}

function getValidationKey({type = '', params}: ValidationError): ValidationKey {
  if (type === 'optionality' || type === 'nullable') {
    return 'required';
  }
  if (type === 'typeError' && params?.type === 'number') {
    return 'number';
  }
  if ((type === 'min' || type === 'max') && typeof params?.value === 'string') {
    return `${type}Length`;
  }
  return isValidationKey(type) ? type : 'invalid';
}

/** Translates a yup error by the name of its test. The message can use the test's `params`. */
export function getValidationMessage(
  t: TFunction,
  error: ValidationError,
): string {
  return t(`validation.${getValidationKey(error)}`, {replace: error.params});
}
