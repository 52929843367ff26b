import { findLastTrainWarning, getStationName, type Arrival, type Leg, type RiderContext } from '@pylon/core';
import type { RowNote } from '@/components/ui/row-note';

/** Describes `departure` if it is the day's last one that completes `legs`, or a later one that does not. */
export function describeLastTrain(legs: Leg[], departure: Arrival, context: RiderContext): RowNote | undefined {
  const { network, schedule, settings } = context;
  const warning = findLastTrainWarning({ schedule, legs, isStepFree: settings.stepFreeOn }, departure);
  if (!warning) return undefined;
  if (warning.kind === 'lastTrain') return { text: 'Last train for this trip', tone: 'warning' };
  return { text: `No connection at ${getStationName(network, warning.missedLeg.fromStationId)}`, tone: 'critical' };
}
