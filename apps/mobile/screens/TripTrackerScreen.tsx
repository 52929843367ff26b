import { getStationName, isSessionActive, type SessionCorrection, type TrackingSession } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NetworkGate } from '@/components/data/NetworkGate';
import { CorrectionSheet } from '@/components/tracking/CorrectionSheet';
import { SessionView } from '@/components/tracking/SessionView';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useOptionalNetwork } from '@/hooks/useStaticData';
import { useSession } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

export function TripTrackerScreen({ navigation }: StackScreenProps<'TripTracker'>): ReactElement {
  const { tracker } = useDependencies();
  const { session: storedSession, pendingAction } = useSession();
  // Keeps a stopped trip on screen during the transition to Home.
  const [closedSession, setClosedSession] = useState<TrackingSession | null>(null);
  const [isCorrecting, setIsCorrecting] = useState(false);
  const network = useOptionalNetwork();
  const refreshControl = useRefreshControl(tracker.refreshSession);
  // With large text the buttons stack, and a fixed footer would cover a quarter of a small phone.
  const isFooterFixed = !useHasLargeText();
  const session = storedSession ?? closedSession;

  function closeTrip(): void {
    setClosedSession(session);
    void tracker.stopTracking();
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  function correctTracking(correction: SessionCorrection): void {
    setIsCorrecting(false);
    void tracker.correctTracking(correction);
  }

  function openChooseTrain(): void {
    setIsCorrecting(false);
    navigation.navigate('ChooseTrain');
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

  const { originId, destinationId } = session.trip;
  const isActive = isSessionActive(session);
  const stopAction = { label: 'Stop tracking', onPress: closeTrip };
  // A second "I missed this train" during the first one's request would skip a second train.
  const correctAction = {
    label: 'Wrong train?',
    isDisabled: pendingAction !== null,
    onPress: () => setIsCorrecting(true),
  };
  const footer =
    session.state === 'arrived' ? (
      <Button label="Back to Home" onPress={closeTrip} />
    ) : (
      <ButtonRow actions={isActive ? [correctAction, stopAction] : [stopAction]} />
    );

  return (
    <StackScreen
      overline={network && `From ${getStationName(network, originId)}`}
      title={network ? `To ${getStationName(network, destinationId)}` : 'Your trip'}
      footer={isFooterFixed && footer}
    >
      <NetworkGate>
        <ScreenScrollView testID="trip-tracker" refreshControl={refreshControl} contentContainerStyle={styles.content}>
          <SessionView
            session={session}
            onCorrect={correctTracking}
            onChooseTrain={openChooseTrain}
            onOpenSettings={() => navigation.navigate('Settings')}
          />
          {!isFooterFixed && footer}
        </ScreenScrollView>
      </NetworkGate>
      <CorrectionSheet
        isVisible={isCorrecting && isActive}
        onClose={() => setIsCorrecting(false)}
        onMissTrain={() => correctTracking({ kind: 'missedTrain' })}
        onChooseTrain={openChooseTrain}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
