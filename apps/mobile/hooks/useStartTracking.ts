import { getStationName, isSessionActive, type TrainSelection, type Trip } from '@pylon/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useDependencies } from './useDependencies';
import { useNetwork } from './useStaticData';

interface StartTrackingOptions {
  /** Whether Trip Tracker takes the place of the calling screen, so that Back skips it. */
  replacesScreen?: boolean;
}

/** Returns a function that starts tracking a trip and opens Trip Tracker. It asks before replacing an active trip. */
export function useStartTracking({ replacesScreen = false }: StartTrackingOptions = {}): (
  trip: Trip,
  selection?: TrainSelection
) => void {
  const { confirmAction, permissionStore, sessionStore, settingsStore, tracker } = useDependencies();
  const navigation = useNavigation();
  const network = useNetwork();

  async function confirmReplacement(): Promise<boolean> {
    const { session } = sessionStore.getState();
    if (!session || !isSessionActive(session)) return true;
    return confirmAction({
      title: 'Track this trip instead?',
      message: `This stops tracking your trip to ${getStationName(network, session.trip.destinationId)}.`,
      confirmLabel: 'Track this trip',
    });
  }

  async function startTracking(trip: Trip, selection?: TrainSelection): Promise<void> {
    if (!(await confirmReplacement())) return;
    // Tracking does not wait for the answer: the notifications are scheduled as soon as they are permitted.
    if (settingsStore.getState().settings.notificationsOn) void permissionStore.getState().requestPermission();
    const sessionStart = tracker.startTracking(trip, selection);
    if (replacesScreen) navigation.dispatch(StackActions.replace('TripTracker'));
    else navigation.navigate('TripTracker', undefined, { pop: true });
    await sessionStart;
  }

  return (trip, selection) => void startTracking(trip, selection);
}
