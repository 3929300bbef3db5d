import isDeepEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 100;

/** The fakes emit no change events: their sounds and notifications expire by timestamp. */
export function usePolledValue(readValue) {
  const [value, setValue] = useState(readValue);
  const pollValue = useEffectEvent(() => {
    const nextValue = readValue();
    if (!isDeepEqual(value, nextValue)) {
      setValue(nextValue);
    }
  });

  useEffect(() => {
    const timer = setInterval(pollValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return value;
}
