/** From a driver's dot to the centre of its label, as in markers.css. */
const LABEL_OFFSETS_PX = {above: -26, below: 26};
const SIDES_BY_PREFERENCE = ['above', 'below'] as const;
/** Labels may overlap each other's padding, but not each other's text. */
const MIN_VERTICAL_DISTANCE_PX = 22;
const MAX_HORIZONTAL_OVERLAP_PX = 12;

type LabelSide = keyof typeof LABEL_OFFSETS_PX | 'none';

/** A point in pixels, and the width of its label. */
interface LabelPoint {
  x: number;
  y: number;
  widthPx: number;
}

function areOverlapping(first: LabelPoint, second: LabelPoint): boolean {
  const horizontalOverlapPx =
    (first.widthPx + second.widthPx) / 2 - Math.abs(first.x - second.x);
  return (
    horizontalOverlapPx > MAX_HORIZONTAL_OVERLAP_PX &&
    Math.abs(first.y - second.y) < MIN_VERTICAL_DISTANCE_PX
  );
}

/** Returns, for each dot, the side on which its label covers no earlier label. */
export function chooseLabelSides(dots: LabelPoint[]): LabelSide[] {
  const placedLabels: LabelPoint[] = [];
  return dots.map(dot => {
    for (const side of SIDES_BY_PREFERENCE) {
      const label = {...dot, y: dot.y + LABEL_OFFSETS_PX[side]};
      if (
        !placedLabels.some(placedLabel => areOverlapping(placedLabel, label))
      ) {
        placedLabels.push(label);
        return side;
      }
    }
    return 'none';
  });
}
