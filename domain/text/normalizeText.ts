const INVISIBLE_CHARACTERS = /[\u200B\u2060\uFEFF]/g;

/** Composes Hangul, converts full-width characters, and collapses and trims white space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

const DECIMAL_NUMBER = /^-?((\d+|\d{1,3}(,\d{3})+)(\.\d*)?|\.\d+)$/;

/** Parses `10,000.5` and full-width digits. Returns NaN for `10,5`, where the comma is ambiguous. */
export function parseNumber(text: string): number {
  const digits = normalizeText(text).replaceAll(' ', '');
  return DECIMAL_NUMBER.test(digits) ? Number(digits.replaceAll(',', '')) : NaN;
}
