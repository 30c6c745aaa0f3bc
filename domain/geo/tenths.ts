const TENTHS_PER_KM = 10;

/** Odometer arithmetic uses integer tenths of a km, so that sums have no floating-point error. */
export function toTenths(distanceKm: number): number {
  return Math.round(distanceKm * TENTHS_PER_KM);
}

export function toKm(tenths: number): number {
  return tenths / TENTHS_PER_KM;
}

export function roundKm(distanceKm: number): number {
  return toKm(toTenths(distanceKm));
}

export function sumKm(distancesKm: readonly number[]): number {
  return toKm(
    distancesKm.reduce(
      (tenths, distanceKm) => tenths + toTenths(distanceKm),
      0,
    ),
  );
}

export function subtractKm(minuendKm: number, subtrahendKm: number): number {
  return toKm(toTenths(minuendKm) - toTenths(subtrahendKm));
}
