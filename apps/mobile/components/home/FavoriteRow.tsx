import { getMinutesUntil, type Arrival, type Trip } from '@pylon/core';
import { memo, type ReactElement } from 'react';
import { RUSH_HOUR_PLUS_LABEL, RushHourPlusIcon } from '@/components/arrivals/RushHourPlusIcon';
import { CountdownRow } from '@/components/ui/CountdownRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { useClockValue } from '@/hooks/useClock';
import { useNetwork } from '@/hooks/useStaticData';
import { arePropsEqual } from '@/utils/are-props-equal';
import { joinLabelParts } from '@/utils/format-text';
import { formatSpokenMinutes } from '@/utils/format-time';
import { formatSpokenTripEndpoints, formatTripEndpoints, getFavoriteName } from '@/utils/format-trips';
import type { FavoriteSummary } from './favorite-summary';
import { LegBadges } from './LegBadges';

interface FavoriteRowProps {
  favorite: Trip;
  summary: FavoriteSummary;
  onPress: (favorite: Trip) => void;
}

function formatSpokenNextTrain({ isDirect, isRushHourPlus }: Arrival, minutes: number): string {
  return joinLabelParts([
    `next train ${minutes === 0 ? 'now' : `in ${formatSpokenMinutes(minutes)}`}`,
    isDirect ? 'direct' : 'transfer',
    isRushHourPlus && RUSH_HOUR_PLUS_LABEL,
  ]);
}

export const FavoriteRow = memo(function FavoriteRow({ favorite, summary, onPress }: FavoriteRowProps): ReactElement {
  const network = useNetwork();
  const { legs, nextTrain, note } = summary;
  const minutes = useClockValue(time => (nextTrain ? getMinutesUntil(nextTrain.arrivalTime, time) : null));
  const name = getFavoriteName(favorite);
  const nextTrainLabel = nextTrain && minutes !== null && formatSpokenNextTrain(nextTrain, minutes);

  return (
    <CountdownRow
      minutes={minutes}
      isMuted={nextTrain?.kind === 'scheduled'}
      title={name}
      subtitle={formatTripEndpoints(network, favorite)}
      note={note}
      accessibilityLabel={joinLabelParts([
        name,
        formatSpokenTripEndpoints(network, favorite),
        nextTrainLabel,
        note?.text,
      ])}
      onPress={() => onPress(favorite)}
    >
      <LegBadges legs={legs} />
      {nextTrain?.isDirect === false && <StatusPill label="Transfer" />}
      {nextTrain?.isRushHourPlus && <RushHourPlusIcon />}
    </CountdownRow>
  );
}, arePropsEqual);
