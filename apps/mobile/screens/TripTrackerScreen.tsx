import { getStationName, type TrackingSession } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NetworkGate } from '@/components/data/NetworkGate';
import { SessionView } from '@/components/tracking/SessionView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useOptionalNetwork } from '@/hooks/useStaticData';
import { useSession } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

export function TripTrackerScreen({ navigation }: StackScreenProps<'TripTracker'>): ReactElement {
  const { tracker } = useDependencies();
  const { session: storedSession, pendingAction } = useSession();
  // Keeps a stopped trip on screen during the transition to Home.
  const [closedSession, setClosedSession] = useState<TrackingSession | null>(null);
  const network = useOptionalNetwork();
  const refreshControl = useRefreshControl(tracker.refreshSession);
  const session = storedSession ?? closedSession;

  function closeTrip(): void {
    setClosedSession(session);
    void tracker.stopTracking();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  if (pendingAction === 'start') {
    return (
      <StackScreen title="Finding your train">
        <ScreenScrollView>
          <SkeletonRows />
        </ScreenScrollView>
      </StackScreen>
    );
  }
  if (!session) {
    return (
      <StackScreen title="Your trip">
        <EmptyState
          icon="subway-outline"
          title="This trip has ended"
          action={{ label: 'Back to Home', onPress: closeTrip }}
        />
      </StackScreen>
    );
  }

  const { name, originId, destinationId } = session.trip;
  return (
    <StackScreen
      overline={name ?? (network && `From ${getStationName(network, originId)}`)}
      title={network ? `To ${getStationName(network, destinationId)}` : 'Your trip'}
      footer={
        session.state === 'arrived' ? (
          <Button label="Back to Home" onPress={closeTrip} />
        ) : (
          <Button label="Stop tracking" variant="outlined" onPress={closeTrip} />
        )
      }
    >
      <NetworkGate>
        <ScreenScrollView testID="trip-tracker" refreshControl={refreshControl} contentContainerStyle={styles.content}>
          <SessionView
            session={session}
            onCorrect={correction => void tracker.correctTracking(correction)}
            onChooseTrain={() => navigation.navigate('ChooseTrain')}
            onOpenSettings={() => navigation.navigate('Settings')}
          />
        </ScreenScrollView>
      </NetworkGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
