import type { MapLibreMap } from 'maplibre-gl';

/** Paints an icon the first time its name is asked for, with the origin at its centre. Returns the name. */
export function sprite(
  map: MapLibreMap,
  name: string,
  [width, height]: [width: number, height: number],
  paint: (context: CanvasRenderingContext2D) => void,
): string {
  if (map.hasImage(name)) return name;
  const pixelRatio = Math.ceil(map.getPixelRatio());
  const canvas = document.createElement('canvas');
  canvas.width = width * pixelRatio;
  canvas.height = height * pixelRatio;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('The map page has no 2D canvas');
  context.setTransform(pixelRatio, 0, 0, pixelRatio, canvas.width / 2, canvas.height / 2);
  paint(context);
  map.addImage(name, context.getImageData(0, 0, canvas.width, canvas.height), { pixelRatio });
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
