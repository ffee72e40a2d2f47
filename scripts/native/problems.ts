export function unless(holds: boolean, problem: string): string[] {
  return holds ? [] : [problem];
}

/** A problem for each wanted name that is not among those found. */
export function lacking(owner: string, found: string[], wanted: string[]): string[] {
  return [...new Set(wanted)].filter(name => !found.includes(name)).map(name => `${owner} lacks ${name}`);
}

/** What the pattern's first group catches, at every match. */
export function captures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, caught = '']) => caught);
}
