import {object, string} from 'yup';
import {BIZ_REG_NO_PATTERN, formatBizRegNo} from '../company/bizRegNo';
import {FUEL_RATE_SCOPES} from '../company/fuelRates';
import {BUSINESS_ENTITY_TYPES} from '../model/company';
import {ROLES} from '../model/member';
import {MAX_TEXT_LENGTHS} from '../orders/limits';
import {
  createNullableTextField,
  createNumberField,
  createTextField,
  emailField,
  idField,
  monthField,
  positionField,
} from './fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
// firestore.rules has the same limit for a member's name.
const MAX_NAME_LENGTH = 50;
const MAX_RATE_KRW_PER_KM = 10_000;

export const newPasswordField = string()
  .required()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

export const nameField = createTextField(MAX_NAME_LENGTH);

const fuelRateField = createNumberField()
  .integer()
  .min(0)
  .max(MAX_RATE_KRW_PER_KM);

export const nullableLabeledPositionField = positionField
  .shape({label: nameField})
  .nullable()
  .defined();

export const addressSearchSchema = object({
  address: createTextField(MAX_TEXT_LENGTHS.address),
});

export const companyDetailsSchema = object({
  name: nameField,
  bizRegNo: string()
    .transform(value =>
      typeof value === 'string' ? formatBizRegNo(value) : value,
    )
    .required()
    .matches(BIZ_REG_NO_PATTERN, {
      name: 'bizRegNo',
      message: '${path} must have 10 digits',
      excludeEmptyString: true,
    }),
  businessEntityType: string().required().oneOf(BUSINESS_ENTITY_TYPES),
});

export const companySetupSchema = companyDetailsSchema.shape({
  rateKrwPerKm: fuelRateField,
  adminName: nameField,
});

export const fuelRateChangeSchema = object({
  month: monthField,
  rateKrwPerKm: fuelRateField,
  scope: string().required().oneOf(FUEL_RATE_SCOPES),
});

export const memberFieldsSchema = object({
  name: nameField,
  role: string().required().oneOf(ROLES),
  defaultVehicleId: idField.nullable(),
  department: createNullableTextField(MAX_NAME_LENGTH),
});

export const inviteFieldsSchema = memberFieldsSchema.shape({email: emailField});
