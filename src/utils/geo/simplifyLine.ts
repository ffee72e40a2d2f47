import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import type { Position } from './point';

/** Drops the vertices that move a line by less than the tolerance. */
export function simplifyLine(line: Position[], toleranceM: number): Position[] {
  const [first] = line;
  if (first === undefined) return line;
  const [lonPerMetre, latPerMetre] = new CheapRuler(first[1], 'meters').offset([0, 0], 1, 1);
  const inMetres = line.map(vertex => ({ x: vertex[0] / lonPerMetre, y: vertex[1] / latPerMetre, vertex }));
  const kept = new Set(simplify(inMetres, toleranceM, true));
  return inMetres.filter(point => kept.has(point)).map(({ vertex }) => vertex);
}
