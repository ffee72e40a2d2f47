export const NOISE_SIZE = 256;

const OCTAVE_CELLS = [4, 8, 16, 32, 64, 128];
const PERSISTENCE = 0.58;

/** A direction for each corner of the lattice: scattered, yet the same on every run. */
function gradientAngle(column: number, row: number, cells: number): number {
  return Math.sin((column % cells) * 127.1 + (row % cells) * 311.7 + cells) * 43758.5;
}

function blend(from: number, to: number, share: number): number {
  return from + (to - from) * share * share * (3 - 2 * share);
}

function gradientNoise(x: number, y: number, cells: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const corner = (column: number, row: number): number => {
    const angle = gradientAngle(column, row, cells);
    return Math.cos(angle) * (x - column) + Math.sin(angle) * (y - row);
  };
  const edge = (row: number): number => blend(corner(left, row), corner(left + 1, row), x - left);
  return blend(edge(top), edge(top + 1), y - top);
}

/** A square of cloud-like noise around zero, which tiles. Baked once, it costs a shader one look-up for six octaves. */
export function fractalNoise(): Float32Array {
  return Float32Array.from({ length: NOISE_SIZE ** 2 }, (_, index) => {
    const x = ((index % NOISE_SIZE) + 0.5) / NOISE_SIZE;
    const y = (Math.floor(index / NOISE_SIZE) + 0.5) / NOISE_SIZE;
    return OCTAVE_CELLS.reduce(
      (sum, cells, octave) => sum + gradientNoise(x * cells, y * cells, cells) * PERSISTENCE ** octave,
      0,
    );
  });
}
