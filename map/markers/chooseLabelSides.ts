/** A driver's label spans this range of pixels above or below its dot, as in markers.css. */
const LABEL_OFFSETS_PX = {above: -41, below: 11};
const LABEL_HEIGHT_PX = 30;

type LabelSide = keyof typeof LABEL_OFFSETS_PX;

/** A dot in pixels, and the width of its label. */
interface LabelAnchor {
  x: number;
  y: number;
  widthPx: number;
}

interface PlacedLabel extends LabelAnchor {
  side: LabelSide;
}

function areOverlapping(first: PlacedLabel, second: PlacedLabel): boolean {
  const [firstTop, secondTop] = [first, second].map(
    label => label.y + LABEL_OFFSETS_PX[label.side],
  );
  return (
    Math.abs(first.x - second.x) < (first.widthPx + second.widthPx) / 2 &&
    Math.abs(firstTop - secondTop) < LABEL_HEIGHT_PX
  );
}

/** A label is above its dot, unless it overlaps an earlier label there and none below. */
export function chooseLabelSides(anchors: LabelAnchor[]): LabelSide[] {
  const placedLabels: PlacedLabel[] = [];
  for (const anchor of anchors) {
    const isFree = (side: LabelSide): boolean =>
      !placedLabels.some(label => areOverlapping(label, {...anchor, side}));
    placedLabels.push({
      ...anchor,
      side: !isFree('above') && isFree('below') ? 'below' : 'above',
    });
  }
  return placedLabels.map(label => label.side);
}
