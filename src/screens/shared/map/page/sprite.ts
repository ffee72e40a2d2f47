import type { MapLibreMap } from 'maplibre-gl';

const PIXEL_RATIO = Math.ceil(window.devicePixelRatio);

/** Paints an icon the first time its name is asked for, with the origin at its centre. Returns the name. */
export function sprite(
  map: MapLibreMap,
  name: string,
  [width, height]: [width: number, height: number],
  paint: (context: CanvasRenderingContext2D) => void,
): string {
  if (map.hasImage(name)) return name;
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXEL_RATIO;
  canvas.height = height * PIXEL_RATIO;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('The map page has no 2D canvas');
  context.setTransform(PIXEL_RATIO, 0, 0, PIXEL_RATIO, canvas.width / 2, canvas.height / 2);
  paint(context);
  map.addImage(name, context.getImageData(0, 0, canvas.width, canvas.height), { pixelRatio: PIXEL_RATIO });
  return name;
}

export function paintDisc(context: CanvasRenderingContext2D, radius: number, color: string): void {
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

/** `path` is SVG path data. */
export function paintStroke(
  context: CanvasRenderingContext2D,
  path: string,
  width: number,
  color: string,
): void {
  context.lineWidth = width;
  context.lineCap = 'round';
  context.strokeStyle = color;
  context.stroke(new Path2D(path));
}
