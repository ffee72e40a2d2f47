/** The width of the whole Web Mercator world on screen. */
export function worldSizePx(zoom: number): number {
  return 512 * 2 ** zoom;
}
