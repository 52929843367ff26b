import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ClockTicker } from '@/components/app/ClockTicker';
import { CrashFallback } from '@/components/app/CrashFallback';
import { HydrationGate } from '@/components/app/HydrationGate';
import { StaticDataPrefetcher } from '@/components/app/StaticDataPrefetcher';
import { StorageFailureBanner } from '@/components/app/StorageFailureBanner';
import { DependenciesContext, type AppDependencies } from '@/dependencies';
import { AppNavigation } from '@/navigation/AppNavigation';

export function createApp(dependencies: AppDependencies): ComponentType {
  return function App() {
    return (
      <DependenciesContext value={dependencies}>
        <QueryClientProvider client={dependencies.queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <StatusBar />
              <HydrationGate>
                <ErrorBoundary FallbackComponent={CrashFallback} onError={dependencies.errorReporter.reportError}>
                  <ClockTicker />
                  <StaticDataPrefetcher />
                  <AppNavigation />
                  <StorageFailureBanner />
                </ErrorBoundary>
              </HydrationGate>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </DependenciesContext>
    );
  };
}
