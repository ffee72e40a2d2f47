/** Evenly spread values from 0 to 1 with no visible pattern, the same on every run. Each `axis` is independent. */
export function scatter(index: number, axis: number): number {
  const noise = Math.sin(index * 127.1 + axis * 311.7) * 43758.5453;
  return noise - Math.floor(noise);
}

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}
