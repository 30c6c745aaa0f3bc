const MAX_SHEET_NAME_LENGTH = 31;
// A file name may have 255 bytes, and a Hangul character takes 3.
const MAX_FILE_NAME_PART_LENGTH = 28;
const FORBIDDEN_CHARACTERS = /[\p{C}\\/:*?"'<>|[\]#%]/gu;

/** Removes what Excel, a file system or a file URL would refuse. */
function sanitizeName(name: string, maxLength: number): string {
  const words = name
    .replace(FORBIDDEN_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  // Cutting can leave half of a surrogate pair, which is a forbidden character.
  return words.slice(0, maxLength).replace(FORBIDDEN_CHARACTERS, '').trim();
}

/** Returns valid names that are unique regardless of case, as Excel requires. */
export function toSheetNames(names: readonly string[]): string[] {
  // Excel refuses these two names.
  const usedNames = new Set(['', 'history']);
  return names.map(name => {
    let sheetName = sanitizeName(name, MAX_SHEET_NAME_LENGTH);
    for (
      let copyNumber = 2;
      usedNames.has(sheetName.toLowerCase());
      copyNumber++
    ) {
      const suffix = `(${copyNumber})`;
      sheetName =
        sanitizeName(name, MAX_SHEET_NAME_LENGTH - suffix.length) + suffix;
    }
    usedNames.add(sheetName.toLowerCase());
    return sheetName;
  });
}

export function toFileName(parts: readonly (string | null)[]): string {
  const sanitizedParts = parts.map(part =>
    sanitizeName(part ?? '', MAX_FILE_NAME_PART_LENGTH),
  );
  return `${sanitizedParts.filter(Boolean).join('_')}.xlsx`;
}
