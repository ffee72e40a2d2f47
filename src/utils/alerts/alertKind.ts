import type { AlertMessage } from './alert';

// Kinds go by name, never by severity: a Tornado Watch is as "extreme" as a Tornado Warning.
const named =
  (pattern: RegExp) =>
  ({ event }: Pick<AlertMessage, 'event'>): boolean =>
    pattern.test(event);

export const isWarning = named(/\bwarning\b/i);
export const isWatch = named(/\bwatch\b/i);
export const isTornadoWarning = named(/\btornado warning\b/i);
export const isTornadoWatch = named(/\btornado watch\b/i);
export const isTornadoAlert = named(/\btornado (warning|watch)\b/i);
export const isThunderstormWatch = named(/\bsevere thunderstorm watch\b/i);
