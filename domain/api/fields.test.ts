import {
  createNullableTextField,
  createNumberField,
  createTextField,
  dateField,
  emailField,
  idField,
  odometerField,
} from './fields';

it('createNumberField accepts thousands separators', () => {
  expect(createNumberField().validateSync('10,000')).toBe(10000);
});

it('createNumberField reports blank text as missing', () => {
  expect(() => createNumberField().validateSync(' ')).toThrow('required');
});

it('odometerField rejects a second decimal', () => {
  expect(() => odometerField.validateSync('10.003')).toThrow(
    '(10.003) must have at most one decimal',
  );
});

it('createTextField composes decomposed Hangul', () => {
  expect(createTextField(10).validateSync(' 포터 '.normalize('NFD'))).toBe(
    '포터',
  );
});

it('createNullableTextField converts blank text to null', () => {
  expect(createNullableTextField(10).validateSync('  ')).toBeNull();
});

it('emailField trims and lowercases', () => {
  expect(emailField.validateSync(' Driver@Example.com ')).toBe(
    'driver@example.com',
  );
});

it('idField rejects a document path', () => {
  expect(idField.isValidSync('a/b/c')).toBe(false);
});

it('dateField rejects a year typed with three digits', () => {
  expect(dateField.isValidSync('0202-01-08')).toBe(false);
});
