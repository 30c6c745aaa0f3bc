import {isStandardPlate, normalizePlate} from './plate';

it.each([
  '12가 3456',
  '12가-3456',
  '１２가３４５６',
  '12가3456'.normalize('NFD'),
])('normalizePlate converts %j to 12가3456', plate => {
  expect(normalizePlate(plate)).toBe('12가3456');
});

it.each(['12가3456', '123가4567', '서울12바3456', '경기80배1234'])(
  'isStandardPlate accepts %s',
  plate => {
    expect(isStandardPlate(plate)).toBe(true);
  },
);

it.each(['12가345', '123456', 'ABC1234'])(
  'isStandardPlate rejects %s',
  plate => {
    expect(isStandardPlate(plate)).toBe(false);
  },
);
