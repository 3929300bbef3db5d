import { useEffect, useRef } from 'react';

/** Returns `value`, or while `isFrozen` the last value from before. */
export function useFrozenValue(value, isFrozen) {
  const lastValueRef = useRef(value);

  useEffect(() => {
    if (!isFrozen) {
      lastValueRef.current = value;
    }
  }, [value, isFrozen]);

  return isFrozen ? lastValueRef.current : value;
}
