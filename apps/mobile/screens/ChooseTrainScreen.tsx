import type { RouteTrain, Trip } from '@pylon/core';
import type { ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import { RouteTrainList } from '@/components/tracking/RouteTrainList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useDependencies } from '@/hooks/useDependencies';
import { useStartTracking } from '@/hooks/useStartTracking';
import { useSession } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

export function ChooseTrainScreen({ navigation, route }: StackScreenProps<'ChooseTrain'>): ReactElement {
  const trip = route.params?.trip;
  return (
    <StackScreen title="Which train are you on?">
      <NetworkGate>
        {trip ? <NewTripTrains trip={trip} /> : <TrackedTripTrains onClose={() => navigation.goBack()} />}
      </NetworkGate>
    </StackScreen>
  );
}

function NewTripTrains({ trip }: { trip: Trip }): ReactElement {
  const startTracking = useStartTracking({ replacesScreen: true });
  return <RouteTrainList legs={trip.legs} onSelect={choice => startTracking(trip, { kind: 'riding', ...choice })} />;
}

function TrackedTripTrains({ onClose }: { onClose: () => void }): ReactElement {
  const { tracker } = useDependencies();
  const { session } = useSession();

  function handleSelect(choice: RouteTrain): void {
    void tracker.correctTracking({ kind: 'differentTrain', ...choice });
    onClose();
  }

  return (
    <RouteTrainList legs={session?.legs ?? []} trackedTrainId={session?.trainIds.at(-1)} onSelect={handleSelect} />
  );
}
