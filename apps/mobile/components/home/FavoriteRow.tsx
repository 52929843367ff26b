import { getMinutesUntil, type Arrival, type Trip } from '@pylon/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RUSH_HOUR_PLUS_LABEL, RushHourPlusIcon } from '@/components/arrivals/RushHourPlusIcon';
import { formatSpokenTripEnds, formatTripEnds, getFavoriteName } from '@/components/favorites/favorite-text';
import { AppText } from '@/components/ui/AppText';
import { CountdownRow } from '@/components/ui/CountdownRow';
import { Icon } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING, TONE_TOKENS } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClock';
import { useNetwork } from '@/hooks/useStaticData';
import { arePropsEqual } from '@/utils/are-props-equal';
import { joinLabelParts } from '@/utils/format-text';
import { formatSpokenMinutes } from '@/utils/format-time';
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
      trailing={<Icon name="chevron-forward" color="textSubtle" />}
      accessibilityLabel={joinLabelParts([name, formatSpokenTripEnds(network, favorite), nextTrainLabel, note?.text])}
      onPress={() => onPress(favorite)}
    >
      <AppText variant="metadata" color="textMuted">
        {formatTripEnds(network, favorite)}
      </AppText>
      <View style={styles.details}>
        <LegBadges network={network} legs={legs} />
        {nextTrain?.isDirect === false && <StatusPill label="Transfer" />}
        {nextTrain?.isRushHourPlus && <RushHourPlusIcon />}
      </View>
      {note && (
        <AppText variant="metadata" color={TONE_TOKENS[note.tone].foreground}>
          {note.text}
        </AppText>
      )}
    </CountdownRow>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
