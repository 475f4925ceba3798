import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 15_000;

/** The current time. It advances, so that time-dependent actions appear and disappear by themselves. */
export function useNow() {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
