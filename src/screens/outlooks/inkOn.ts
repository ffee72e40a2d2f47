const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Where black and white have the same contrast, 4.6 to 1. */
const EVEN_LUMINANCE = 0.18;

/** Text that can be read on a #RRGGBB fill. The agency picks these fills, and some are dark. */
export function inkOn(fill: string): string {
  const luminance = CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(fill.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * ((channel + 0.055) / 1.055) ** 2.4;
  }, 0);
  return luminance > EVEN_LUMINANCE ? 'black' : 'white';
}
