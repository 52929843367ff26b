import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useDependencies } from '@/hooks/useDependencies';
import { NetworkContext, useStaticQuery } from '@/hooks/useStaticData';
import { useDeviceStatus } from '@/hooks/useStores';
import { findRequestFailure, type RequestFailure } from '@/services/api/data-status';

interface NetworkGateProps {
  /** Renders nothing until the network is loaded, instead of the loading and failure states. */
  isSilent?: boolean;
  children: ReactNode;
}

function describeFailure(failure: RequestFailure): string {
  if (failure.kind === 'rejected') return failure.message;
  return failure.kind === 'offline'
    ? 'Connect to the internet once to download the stations. After that you can plan trips offline.'
    : 'Pylon couldn’t reach its server. Check your connection and try again.';
}

/** Provides `useNetwork` to a screen's body. Only a first launch waits here, because the network is stored. */
export function NetworkGate({ isSilent = false, children }: NetworkGateProps): ReactElement | null {
  const query = useStaticQuery(useDependencies().queries.network);
  const { isOnline } = useDeviceStatus();
  if (query.data) return <NetworkContext value={query.data}>{children}</NetworkContext>;
  if (isSilent) return null;

  const failure = findRequestFailure([query], isOnline);
  return (
    <ScreenScrollView>
      {failure ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="Couldn’t load stations"
          message={describeFailure(failure)}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScreenScrollView>
  );
}
