import { useEffect, useState } from 'react';

/** Follows a value, but only once the frame that first shows it is on screen. `useDeferredValue` can come sooner. */
export function useAfterPaint<Value extends object | undefined>(value: Value): Value {
  const [painted, setPainted] = useState(value);
  useEffect(() => {
    let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(() => setPainted(value))));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return painted;
}
