import { useEffect, useState } from 'react';

import { useServices } from './useRuntime';

export function useCurrentTime(intervalMs = 60_000): number {
  const { clock } = useServices();
  const [time, setTime] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setTime(clock.getTime()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return time;
}
