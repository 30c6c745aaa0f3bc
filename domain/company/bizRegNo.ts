import {sum} from 'es-toolkit';
import {normalizeText} from '../text/normalizeText';

export const BIZ_REG_NO_PATTERN = /^\d{3}-\d{2}-\d{5}$/;
const CHECKSUM_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** Formats ten digits with any separators as `NNN-NN-NNNNN`. Other text only loses its separators. */
export function formatBizRegNo(text: string): string {
  return normalizeText(text)
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .replace(/^(\d{3})(\d{2})(\d{5})$/, '$1-$2-$3');
}

export function hasValidChecksum(bizRegNo: string): boolean {
  const digits = [...formatBizRegNo(bizRegNo).replaceAll('-', '')].map(Number);
  const weightedSum =
    sum(CHECKSUM_WEIGHTS.map((weight, index) => weight * digits[index])) +
    Math.floor((digits[8] * 5) / 10);
  return digits[9] === (10 - (weightedSum % 10)) % 10;
}
