import { readFileSync } from 'node:fs';

/** Each form of the icon as SVG. `assets/icon.svg` is 1024 units square, and its one `rect` is the sky. */
export function iconArt(): Record<'square' | 'rounded' | 'foreground', string> {
  const square = readFileSync('assets/icon.svg', 'utf8');
  const drawing = square.replace(/<\/?svg[^>]*>/g, '');
  const svg = (viewBox: string, body: string): string =>
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;
  const corners = '<clipPath id="corners"><rect width="1024" height="1024" rx="230"/></clipPath>';
  return {
    square,
    rounded: svg('0 0 1024 1024', `${corners}<g clip-path="url(#corners)">${drawing}</g>`),
    // An Android launcher shows only the middle two thirds of this layer, over a sky of its own.
    foreground: svg('-256 -256 1536 1536', drawing.replace(/<rect[^>]*>/, '')),
  };
}
