import type {MapStop} from '@/shared/map/scene';
import {LIGHT_PALETTE} from '@/shared/theme/palette';
import type {MapLibreMap} from 'maplibre-gl';
import {addCanvasImage, fillCircle} from '../canvasImage';
import {getLineColor, WHITE, type MapColors} from '../colors';
import {BOLD_FONT} from '../fonts';
import type {StopGroup} from './groupStops';

const RADIUS_PX = 13;
const DELIVERED_RADIUS_PX = 10;
const RING_WIDTH_PX = 1.75;
const COUNT_RADIUS_PX = 9.5;
const COUNT_OFFSET_PX = 12;
const SELECTED_SCALE = 1.3;
/** SVG paths around the origin. `pending` is the dot of a stop without a number. */
const STATUS_PATHS = {
  pending: 'M-1.5 0a1.5 1.5 0 0 0 3 0a1.5 1.5 0 0 0 -3 0h3',
  delivered: 'M-3.75 0.25l2.5 2.5l5 -5.25',
  failed: 'M-3.5 -3.5l7 7m0 -7l-7 7',
};

export interface StopColors {
  fillColor: string;
  /** Also the colour of the number or symbol. */
  ringColor: string;
}

interface StopBadge extends StopColors {
  status: keyof typeof STATUS_PATHS;
  number?: number;
  stopCount: number;
  scale: number;
}

export function getStopColors(
  {status = 'pending', color}: MapStop,
  colors: MapColors,
): StopColors {
  switch (status) {
    case 'pending':
      return {fillColor: color, ringColor: WHITE};
    case 'delivered':
      return {fillColor: colors.halo, ringColor: getLineColor(color, colors)};
    case 'failed':
      return {fillColor: LIGHT_PALETTE.errorSolid, ringColor: WHITE};
  }
}

function describeBadge(group: StopGroup, colors: MapColors): StopBadge {
  const [stop] = group;
  return {
    ...getStopColors(stop, colors),
    status: stop.status ?? 'pending',
    number: stop.number,
    stopCount: group.length,
    scale: stop.isSelected ? SELECTED_SCALE : 1,
  };
}

/** Equal badges share one image. */
export function getBadgeImageId(group: StopGroup, colors: MapColors): string {
  return Object.values(describeBadge(group, colors)).join();
}

function fillCenteredText(
  context: CanvasRenderingContext2D,
  text: string,
  radiusPx: number,
): void {
  context.font = `bold ${radiusPx}px "${BOLD_FONT}"`;
  context.textAlign = 'center';
  context.fillStyle = WHITE;
  const digitHeightPx = context.measureText('1').actualBoundingBoxAscent;
  context.fillText(
    text,
    0,
    digitHeightPx / 2,
    2 * (radiusPx - RING_WIDTH_PX - 1),
  );
}

function drawBadge(context: CanvasRenderingContext2D, badge: StopBadge): void {
  const radiusPx =
    badge.status === 'delivered' ? DELIVERED_RADIUS_PX : RADIUS_PX;
  context.scale(badge.scale, badge.scale);
  fillCircle(context, radiusPx, badge.ringColor);
  fillCircle(context, radiusPx - RING_WIDTH_PX, badge.fillColor);

  if (badge.status === 'pending' && badge.number !== undefined) {
    fillCenteredText(context, String(badge.number), radiusPx);
  } else {
    context.strokeStyle = badge.ringColor;
    context.lineWidth = 2;
    context.lineCap = 'round';
    context.lineJoin = 'round';
    context.stroke(new Path2D(STATUS_PATHS[badge.status]));
  }

  if (badge.stopCount > 1) {
    context.translate(COUNT_OFFSET_PX, -COUNT_OFFSET_PX);
    fillCircle(context, COUNT_RADIUS_PX, WHITE);
    fillCircle(context, COUNT_RADIUS_PX - 1, LIGHT_PALETTE.foreground);
    fillCenteredText(context, `×${badge.stopCount}`, COUNT_RADIUS_PX);
  }
}

export function addStopBadgeImages(
  map: MapLibreMap,
  groups: StopGroup[],
  colors: MapColors,
): void {
  for (const group of groups) {
    const imageId = getBadgeImageId(group, colors);
    if (!map.hasImage(imageId)) {
      const badge = describeBadge(group, colors);
      const extentPx =
        badge.stopCount > 1 ? COUNT_OFFSET_PX + COUNT_RADIUS_PX : RADIUS_PX;
      addCanvasImage(map, imageId, 2 * extentPx * badge.scale, context =>
        drawBadge(context, badge),
      );
    }
  }
}
