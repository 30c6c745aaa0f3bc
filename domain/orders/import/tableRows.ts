const MAX_EXCERPT_LENGTH = 120;
const FULL_WIDTH_ASCII = /[！-～]/g;
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** Exports write `="0101234"` to stop Excel from reading text as a number. */
const TEXT_FORMULA = /^="(.*)"$/;

/** Unlike `normalizeText`, this keeps symbols such as ㈜ and ㎡, because a driver reads the result. */
export function cleanCell(text: string): string {
  return text
    .normalize('NFC')
    .replace(FULL_WIDTH_ASCII, character => character.normalize('NFKC'))
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Control}]+/gu, ' ')
    .trim()
    .replace(TEXT_FORMULA, '$1');
}

/** A row of only separators or ruling, such as `-----`, has no content. */
export function hasContent(cells: readonly string[]): boolean {
  return cells.some(cell => /[\p{Letter}\p{Number}]/u.test(cell));
}

export function createExcerpt(cells: readonly (string | undefined)[]): string {
  return cells.filter(Boolean).join(', ').slice(0, MAX_EXCERPT_LENGTH);
}
