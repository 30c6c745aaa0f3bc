import type {MapOptions} from '@/shared/map/protocol';
import {PALETTES} from '@/shared/theme/palette';
import type {MapLibreMap} from 'maplibre-gl';

/** Exposes `options` to the style sheets and to screen readers. */
export function applyPageOptions(map: MapLibreMap, options: MapOptions): void {
  const root = document.documentElement;
  root.lang = options.language;
  root.dataset.mode = options.mode;
  map.getCanvas().setAttribute('aria-label', options.title);
  for (const [token, color] of Object.entries(PALETTES[options.colorScheme])) {
    root.style.setProperty(`--color-${token}`, color);
  }
  for (const [edge, sizePx] of Object.entries(options.padding)) {
    root.style.setProperty(`--padding-${edge}`, `${sizePx}px`);
  }
}
