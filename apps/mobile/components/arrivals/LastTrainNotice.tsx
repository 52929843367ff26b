import { findEndOfService, type Arrival, type Leg } from '@pylon/core';
import type { ReactElement } from 'react';
import { EndOfServiceNotice } from '@/components/route-choice/EndOfServiceNotice';
import { useRiderContext } from '@/hooks/useRiderContext';
import { describeLastTrain } from './last-train-note';

interface LastTrainNoticeProps {
  legs: Leg[];
  listedDepartures: Arrival[];
}

/** Names the last train late in the day, until the list reaches it and its row carries the mark. */
export function LastTrainNotice({ legs, listedDepartures }: LastTrainNoticeProps): ReactElement | null {
  const context = useRiderContext();
  const { schedule, settings, currentTime } = context;
  const endOfService = findEndOfService({ schedule, legs, isStepFree: settings.stepFreeOn }, currentTime);
  if (!endOfService || listedDepartures.some(departure => describeLastTrain(legs, departure, context))) return null;
  return <EndOfServiceNotice endOfService={endOfService} departureTime={undefined} />;
}
