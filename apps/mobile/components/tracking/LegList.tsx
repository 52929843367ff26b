import type { SessionCorrection, TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OutageStatusNotice } from '@/components/stations/OutageStatusNotice';
import { useRelevantOutages } from '@/hooks/useRelevantOutages';
import { useSettings } from '@/hooks/useStores';
import { hasArrivalEstimate } from '@/utils/format-progress';
import { ConnectionCard } from './ConnectionCard';
import { LegHeader } from './LegHeader';
import { StopTimeline } from './StopTimeline';

interface LegListProps {
  progress: TripProgress;
  onCorrect: (correction: SessionCorrection) => void;
}

export function LegList({ progress, onCorrect }: LegListProps): ReactElement {
  const outages = useRelevantOutages();
  const { stepFreeOn } = useSettings().settings;
  return (
    <>
      <View>
        {progress.legs.map((leg, legIndex) => {
          const hasTimes = leg.departure !== null || hasArrivalEstimate(progress);
          return (
            <View key={leg.fromStationId}>
              {leg.connection && (
                <ConnectionCard
                  connection={leg.connection}
                  onFollowTrain={departure => onCorrect({ kind: 'connection', legIndex, departure })}
                />
              )}
              <LegHeader leg={leg} hasTimes={hasTimes} />
              {!leg.isComplete && (
                <StopTimeline progress={progress} legIndex={legIndex} hasTimes={hasTimes} outages={outages.data} />
              )}
            </View>
          );
        })}
      </View>
      {(stepFreeOn || !outages.data) && <OutageStatusNotice status={outages.status} />}
    </>
  );
}
