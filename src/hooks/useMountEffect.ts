import { useEffect, useEffectEvent } from 'react';

export function useMountEffect(listener: () => void): void {
  const handleMount = useEffectEvent(listener);
  useEffect(() => {
    handleMount();
  }, []);
}
