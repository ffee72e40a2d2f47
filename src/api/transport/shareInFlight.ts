/** Makes a runner under which calls with the same key, while one is under way, get that one's result. */
export function shareInFlight(): <T>(key: string, start: () => Promise<T>) => Promise<T> {
  const pending = new Map<string, Promise<unknown>>();
  return <T>(key: string, start: () => Promise<T>) => {
    const result = pending.get(key) ?? start().finally(() => pending.delete(key));
    pending.set(key, result);
    return result as Promise<T>;
  };
}
