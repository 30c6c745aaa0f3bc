import {
  number,
  object,
  string,
  type NumberSchema,
  type StringSchema,
} from 'yup';
import {normalizeText, parseNumber} from '../text/normalizeText';
import {isValidDate} from '../time/kst';

// Field schemas for requests and forms. A form translates an error by the name of the failed test.

const MAX_INSTANT = Date.UTC(2100, 0, 1);
const MAX_EMAIL_LENGTH = 254;

export const idField = string()
  .required()
  .matches(/^[A-Za-z0-9-][\w-]{0,127}$/);

export const instantField = number()
  .required()
  .integer()
  .min(0)
  .max(MAX_INSTANT);

export const dateField = string()
  .required()
  .test({
    name: 'date',
    message:
      '${path} (${value}) must be a valid YYYY-MM-DD date from 2000 to 2099',
    skipAbsent: true,
    test: date => date.startsWith('20') && isValidDate(date),
  });

export const monthField = string()
  .required()
  .matches(/^20\d{2}-(0[1-9]|1[0-2])$/);

export const timeField = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

export const emailField = string()
  .transform(value =>
    typeof value === 'string' ? normalizeText(value).toLowerCase() : value,
  )
  .required()
  .max(MAX_EMAIL_LENGTH)
  .matches(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, {
    name: 'email',
    message: '${path} must be an e-mail address',
    excludeEmptyString: true,
  });

export const positionField = object({
  lat: number().required().min(-90).max(90),
  lng: number().required().min(-180).max(180),
})
  .default(undefined)
  .required();

/** Free text keeps its characters: only Hangul is composed and the ends are trimmed. */
function cleanFreeText(value: unknown): unknown {
  return typeof value === 'string' ? value.normalize('NFC').trim() : value;
}

export function createTextField(maxLength: number): StringSchema<string> {
  return string().transform(cleanFreeText).required().max(maxLength);
}

/** Empty text becomes `null`. */
export function createNullableTextField(
  maxLength: number,
): StringSchema<string | null> {
  return string()
    .transform(value => cleanFreeText(value) || null)
    .max(maxLength)
    .nullable()
    .defined();
}

/** Accepts a number, or text as people type it, such as `10,000`. */
export function createNumberField(): NumberSchema<number> {
  return number()
    .transform((value, input) => {
      if (typeof input !== 'string') {
        return value;
      }
      return input.trim() === '' ? undefined : parseNumber(input);
    })
    .required();
}

const MAX_ODOMETER_KM = 9_999_999;

export const odometerField = createNumberField()
  .min(0)
  .max(MAX_ODOMETER_KM)
  .test({
    name: 'oneDecimal',
    message: '${path} (${value}) must have at most one decimal',
    skipAbsent: true,
    test: value => Number(value.toFixed(1)) === value,
  });
