// page.css declares these. MapLibre derives a font's weight from its family name.
export const MEDIUM_FONT = 'Pretendard Medium';
export const BOLD_FONT = 'Pretendard Bold';

/** MapLibre caches each glyph that it draws, so the fonts must load before the first label. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    [MEDIUM_FONT, BOLD_FONT].map(family =>
      document.fonts.load(`1em "${family}"`),
    ),
  );
}
