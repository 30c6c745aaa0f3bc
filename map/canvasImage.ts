import type {MapLibreMap} from 'maplibre-gl';

/** Adds a square image to the style. `drawImage` has the origin at the centre, in CSS pixels. */
export function addCanvasImage(
  map: MapLibreMap,
  imageId: string,
  sizePx: number,
  drawImage: (context: CanvasRenderingContext2D) => void,
): void {
  const pixelRatio = map.getPixelRatio();
  const canvasSize = Math.ceil(sizePx * pixelRatio);
  const canvas = document.createElement('canvas');
  canvas.width = canvasSize;
  canvas.height = canvasSize;
  const context = canvas.getContext('2d', {willReadFrequently: true});
  if (!context) {
    throw new Error(`No 2D canvas context for imageId (${imageId})`);
  }
  context.translate(canvasSize / 2, canvasSize / 2);
  context.scale(pixelRatio, pixelRatio);
  drawImage(context);
  map.addImage(imageId, context.getImageData(0, 0, canvasSize, canvasSize), {
    pixelRatio,
  });
}

export function fillCircle(
  context: CanvasRenderingContext2D,
  radiusPx: number,
  color: string,
): void {
  context.beginPath();
  context.arc(0, 0, radiusPx, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}
