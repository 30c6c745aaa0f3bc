import {normalizeText} from '../text/normalizeText';

const STANDARD_PLATE = /^([가-힣]{2,4})?\d{1,3}[가-힣]\d{4}$/;

/** `12가 3456`, `12가-3456` and their full-width forms all become `12가3456`. */
export function normalizePlate(plate: string): string {
  return normalizeText(plate)
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
}

export function isStandardPlate(plate: string): boolean {
  return STANDARD_PLATE.test(normalizePlate(plate));
}
