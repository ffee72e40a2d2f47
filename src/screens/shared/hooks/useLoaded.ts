import { useLayoutEffect, useState } from 'react';

type Load<T> = () => Promise<T>;
type Settled<T> = { load: Load<T>; value: T } | { load: Load<T>; error: unknown };

/**
 * The result of reading something that ships with the app, or undefined until it is there. It reads
 * again when `load` changes, so memoize that. A failure is a bug, and goes to the error boundary.
 */
export function useLoaded<T>(load: Load<T>, { keepsPrevious = false } = {}): T | undefined {
  const [settled, setSettled] = useState<Settled<T>>();

  // Before the paint, so that the read runs alongside it.
  useLayoutEffect(() => {
    let isWanted = true;
    load().then(
      value => isWanted && setSettled({ load, value }),
      (error: unknown) => isWanted && setSettled({ load, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [load]);

  if (settled === undefined || (settled.load !== load && !keepsPrevious)) return undefined;
  if ('error' in settled) throw settled.error;
  return settled.value;
}
