import { getStationName, type LiveTrain, type Network } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RUSH_HOUR_PLUS_LABEL, RushHourPlusIcon } from '@/components/arrivals/RushHourPlusIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LineBadge } from '@/components/ui/LineBadge';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatTrainName } from './train-text';

const TRACKED_LABEL = 'Tracking now';

interface RouteTrainRowProps {
  train: LiveTrain;
  isTracked: boolean;
  onPress: () => void;
}

/** Uses the words of the announcements on board, which is how a rider can tell one train from another. */
function formatPosition(network: Network, { nextStationId, secondsToNext }: LiveTrain): string {
  return `${secondsToNext === 0 ? 'At' : 'Next stop:'} ${getStationName(network, nextStationId)}`;
}

export function RouteTrainRow({ train, isTracked, onPress }: RouteTrainRowProps): ReactElement {
  const network = useNetwork();
  const position = formatPosition(network, train);
  const details = [formatTrainName(network, train), ...(train.cars > 0 ? [formatCount(train.cars, 'car')] : [])];
  return (
    <ListRow
      accessibilityLabel={joinLabelParts([
        position,
        ...details,
        train.isRushHourPlus && RUSH_HOUR_PLUS_LABEL,
        isTracked && TRACKED_LABEL,
      ])}
      accessibilityHint="Tracks this train"
      onPress={onPress}
    >
      <LineBadge network={network} lineId={train.lineId} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{position}</AppText>
        <AppText variant="metadata" color="textMuted">
          {details.join(' · ')}
        </AppText>
        {isTracked && <StatusPill label={TRACKED_LABEL} hasDot />}
      </View>
      {train.isRushHourPlus && <RushHourPlusIcon />}
      <Icon name="chevron-forward" color="textSubtle" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACING.xs },
});
