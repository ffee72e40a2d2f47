/** Reads "#RRGGBB", "rgb(…)" or "rgba(…)". */
function channels(color) {
  const [red, green, blue, alpha = 1] = color.startsWith('#')
    ? color.match(/\w\w/g).map(pair => parseInt(pair, 16))
    : color.match(/[\d.]+/g).map(Number);
  return { rgb: [red, green, blue], alpha };
}

/** A translucent colour laid on an opaque one. */
export function over(top, ground) {
  const { rgb, alpha } = channels(top);
  return `rgb(${channels(ground).rgb.map((value, index) => rgb[index] * alpha + value * (1 - alpha))})`;
}

function luminance(color) {
  const [red, green, blue] = channels(color).rgb.map(value =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of ink on an opaque ground. */
export function contrast(ink, ground) {
  const [darker, lighter] = [luminance(over(ink, ground)), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}
