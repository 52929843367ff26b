import { SECOND_MS } from '@pylon/core';
import { useEffect } from 'react';
import { useDependencies } from '@/hooks/useDependencies';
import { useDeviceStatus } from '@/hooks/useStores';

/** Advances the time that screens display, once a second while the app is in the foreground. */
export function ClockTicker(): null {
  const { clock } = useDependencies();
  const { isForeground } = useDeviceStatus();

  useEffect(() => {
    if (!isForeground) return;
    clock.publishTime();
    const timer = setInterval(clock.publishTime, SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isForeground]);

  return null;
}
