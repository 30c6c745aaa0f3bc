import {PALETTES, type ColorScheme} from '@/shared/theme/palette';

const LIGHT_COLORS = {
  land: '#F1F0EC',
  builtUp: '#F0EDE6',
  school: '#E9EEF3',
  hospital: '#F6E9E9',
  industrial: '#ECECEE',
  vegetation: '#D9EAD0',
  sand: '#F3ECD6',
  water: '#B1D5EE',
  runway: '#DFE0E5',
  building: '#E5E3DD',
  buildingOutline: '#D3D0C8',
  tunnel: '#E6E2D4',
  street: {fill: '#FFFFFF', casing: '#DAD8D3'},
  arterial: {fill: '#FFFFFF', casing: '#CFCCC5'},
  primary: {fill: '#FFFBEA', casing: '#D8CCA4'},
  trunk: {fill: '#FDEEB8', casing: '#E4CE8C'},
  motorway: {fill: '#FBD9A0', casing: '#E3B972'},
  rail: '#A9B4C6',
  boundary: '#A9A3BD',
  waterLabel: '#3F76A0',
  minorLabel: '#6C7078',
  roadLabel: '#6D6550',
  stationLabel: '#3C5F94',
  districtLabel: '#565B69',
  cityLabel: '#3B404C',
  stopLabel: PALETTES.light.foreground,
  /** Surrounds labels and polylines, and fills delivered stops. */
  halo: '#FFFFFF',
  /** The share of white in a route's lines, which keeps them visible on `land`. */
  routeTintRatio: 0,
};

export type MapColors = typeof LIGHT_COLORS;

const DARK_COLORS: MapColors = {
  land: '#19212C',
  builtUp: '#1C2530',
  school: '#1D2837',
  hospital: '#28232E',
  industrial: '#1E252F',
  vegetation: '#172B27',
  sand: '#282A29',
  water: '#102B47',
  runway: '#2A3442',
  building: '#232D3A',
  buildingOutline: '#2E3A49',
  tunnel: '#242E3B',
  street: {fill: '#2A3543', casing: '#161D27'},
  arterial: {fill: '#313E4E', casing: '#161D27'},
  primary: {fill: '#3A485A', casing: '#161D27'},
  trunk: {fill: '#4A5464', casing: '#161D27'},
  motorway: {fill: '#5C5B5C', casing: '#161D27'},
  rail: '#5C6B82',
  boundary: '#66728C',
  waterLabel: '#79A9D4',
  minorLabel: '#8896A8',
  roadLabel: '#9AA8B8',
  stationLabel: '#9DB8E8',
  districtLabel: '#AEBACA',
  cityLabel: '#D3DCE7',
  stopLabel: PALETTES.dark.foreground,
  halo: '#111821',
  routeTintRatio: 0.3,
};

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const WHITE = '#FFFFFF';
const DIMMED_HALO_RATIO = 0.6;
const HEX_CHANNEL_INDEXES = [1, 3, 5];

/** Mixes two `#RRGGBB` colours. `ratio` is the share of `otherColor`. */
function mixColors(color: string, otherColor: string, ratio: number): string {
  const channels = HEX_CHANNEL_INDEXES.map(index => {
    const [from, to] = [color, otherColor].map(hex =>
      parseInt(hex.slice(index, index + 2), 16),
    );
    return Math.round(from + (to - from) * ratio)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function getLineColor(routeColor: string, colors: MapColors): string {
  return mixColors(routeColor, WHITE, colors.routeTintRatio);
}

/** Returns an opaque colour, because translucent lines darken where they overlap. */
export function getDimmedColor(routeColor: string, colors: MapColors): string {
  return mixColors(
    getLineColor(routeColor, colors),
    colors.halo,
    DIMMED_HALO_RATIO,
  );
}
