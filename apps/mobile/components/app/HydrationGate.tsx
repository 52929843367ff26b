import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '@/hooks/useDependencies';

interface HydrationGateProps {
  children: ReactNode;
}

/** Keeps the splash screen until the stored state is loaded, so that no screen starts out empty. */
export function HydrationGate({ children }: HydrationGateProps): ReactNode {
  const { hydration } = useDependencies();
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void hydration.then(() => setIsHydrated(true));
  }, [hydration]);

  useEffect(() => {
    if (isHydrated) hideSplashScreen();
  }, [isHydrated]);

  return isHydrated ? children : null;
}
