import { getStationName, type LiveTrain, type Network } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LineBadge } from '@/components/ui/LineBadge';
import { ListRow } from '@/components/ui/ListRow';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { joinLabelParts } from '@/utils/format-text';
import { formatTrainName } from '@/utils/format-trains';
import { formatTrainDetails, TrainDetails } from './TrainDetails';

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
  const details = { text: formatTrainName(network, train), train };
  return (
    <ListRow
      accessibilityLabel={joinLabelParts([position, formatTrainDetails(details), isTracked && TRACKED_LABEL])}
      accessibilityHint="Tracks this train"
      onPress={onPress}
    >
      <LineBadge lineId={train.lineId} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{position}</AppText>
        <TrainDetails {...details} />
        {isTracked && <StatusPill label={TRACKED_LABEL} hasDot />}
      </View>
      <Icon name="chevron-forward" color="textSubtle" />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: SPACING.xs },
});
