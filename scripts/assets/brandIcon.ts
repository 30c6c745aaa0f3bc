import {LIGHT_PALETTE} from '@/shared/theme/palette';
import {Resvg, type RenderedImage} from '@resvg/resvg-js';
import {readFileSync} from 'node:fs';

const GLYPH_PATH = 'assets/brand/glyph.svg';
const GLYPH_SIZE = 24;
const CANVAS_SIZE = 100;

/** The white glyph on a brand-coloured tile, both centred. Sizes are percentages of the canvas. */
export interface IconLayout {
  tileSize: number;
  cornerRadius: number;
  glyphSize: number;
}

/** The proportions of the `Logo` component. */
export const LOGO_LAYOUT: IconLayout = {
  tileSize: 100,
  cornerRadius: 28,
  glyphSize: 58,
};
/** For systems that round the corners themselves. */
export const SQUARE_LAYOUT: IconLayout = {...LOGO_LAYOUT, cornerRadius: 0};

export function composeIconSvg({
  tileSize,
  cornerRadius,
  glyphSize,
}: IconLayout): string {
  const tileOffset = (CANVAS_SIZE - tileSize) / 2;
  const glyphOffset = (CANVAS_SIZE - glyphSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
  <rect x="${tileOffset}" y="${tileOffset}" width="${tileSize}" height="${tileSize}" rx="${cornerRadius}" fill="${LIGHT_PALETTE.brand}"/>
  <g transform="translate(${glyphOffset} ${glyphOffset}) scale(${glyphSize / GLYPH_SIZE})">${readFileSync(GLYPH_PATH, 'utf8')}</g>
</svg>`;
}

export function renderIcon(layout: IconLayout, sizePx: number): RenderedImage {
  return new Resvg(composeIconSvg(layout), {
    fitTo: {mode: 'width', value: sizePx},
    font: {loadSystemFonts: false},
  }).render();
}
