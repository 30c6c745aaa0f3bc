import {en} from '@/shared/i18n/en';
import {createTextField, emailField, odometerField} from '@domain/api/fields';
import {createInstance} from 'i18next';
import {getValidationMessage} from './getValidationMessage';

it.each([
  ['', 'This is required.', odometerField],
  ['10,5', 'Enter a number, such as 10,000.5.', odometerField],
  ['10000000', 'Enter 9,999,999 or less.', odometerField],
  ['1.25', 'Use at most one decimal place.', odometerField],
  ['abcd', 'Enter at most 3 characters.', createTextField(3)],
  [
    'name@example',
    'Enter an e-mail address, such as name@example.com.',
    emailField,
  ],
])(
  'translates the error for %j as %j',
  async (input, expectedMessage, schema) => {
    const t = await createInstance().init({
      lng: 'en',
      resources: {en: {translation: en}},
    });
    const error = await schema
      .validate(input)
      .catch(validationError => validationError);

    expect(getValidationMessage(t, error)).toBe(expectedMessage);
  },
);
