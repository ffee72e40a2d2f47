/** YYYYMMDDHHMM in UTC, from which the agencies cut their file names and time stamps. */
export function utcDigits(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace(/\D/g, '');
}
