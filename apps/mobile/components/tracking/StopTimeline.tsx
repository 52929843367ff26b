import { getElement, type Outage, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StopRow, type StopRole } from './StopRow';

interface StopTimelineProps {
  progress: TripProgress;
  legIndex: number;
  hasTimes: boolean;
  outages: Outage[] | undefined;
}

/** Lists the stops of one leg that are not yet behind the rider. */
export function StopTimeline({ progress, legIndex, hasTimes, outages }: StopTimelineProps): ReactElement {
  const leg = getElement(progress.legs, legIndex);
  const isOnboard = legIndex === progress.currentLegIndex && progress.phase === 'onboard';
  const stops = [
    ...(isOnboard ? [] : [{ stationId: leg.fromStationId, arrivalTime: leg.departureTime }]),
    ...(isOnboard && progress.isAtStop ? [progress.stop] : []),
    ...leg.remainingStops,
  ];

  function getRole(stationId: string): StopRole {
    if (stationId === leg.fromStationId) return 'board';
    if (stationId !== leg.toStationId) return 'pass';
    return legIndex === progress.legs.length - 1 ? 'alight' : 'transfer';
  }

  return (
    <View>
      {stops.map(({ stationId, arrivalTime }, index) => (
        <StopRow
          key={stationId}
          stationId={stationId}
          arrivalTime={hasTimes ? arrivalTime : null}
          role={getRole(stationId)}
          isNext={isOnboard && index === 0}
          lineId={leg.lineId}
          outages={outages}
        />
      ))}
    </View>
  );
}
