/** YYYYMMDDHHMM in UTC, from which the agencies cut their file names and time stamps. */
export function utcDigits(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace(/\D/g, '');
}

/** "2013-05-20T19:56:00Z". GeoMet refuses milliseconds, and the warning archive ignores any other offset. */
export function utcSecond(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}
