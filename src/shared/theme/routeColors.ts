/** Each has a contrast of at least 4.5:1 with white text. */
const ROUTE_COLORS = [
  '#1B4FD8',
  '#C2410C',
  '#7C3AED',
  '#0F766E',
  '#BE185D',
  '#4D7C0F',
  '#0369A1',
  '#A16207',
  '#A21CAF',
  '#B91C1C',
  '#4338CA',
  '#78502B',
];

/** Returns the colour of the member with `colorIndex`, which is the same on every screen. */
export function getRouteColor(colorIndex: number): string {
  return ROUTE_COLORS[colorIndex % ROUTE_COLORS.length];
}
