import { formatClockTime, getStationName, type LegProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LineBadge } from '@/components/ui/LineBadge';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { joinLabelParts } from '@/utils/format-text';
import { formatLegTrainName } from '@/utils/format-trains';
import { formatTrainDetails, TrainDetails } from './TrainDetails';

interface LegHeaderProps {
  leg: LegProgress;
  hasTimes: boolean;
}

export function LegHeader({ leg, hasTimes }: LegHeaderProps): ReactElement {
  const network = useNetwork();
  const { departure, isComplete } = leg;
  const title = formatLegTrainName(network, leg);
  const stationName = getStationName(network, leg.toStationId);
  const details = {
    text: hasTimes ? `${stationName} at ${formatClockTime(leg.arrivalTime)}` : `To ${stationName}`,
    train: isComplete ? null : departure,
  };

  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={joinLabelParts([title, formatTrainDetails(details), isComplete && 'completed'])}
      style={styles.row}
    >
      <LineBadge lineId={leg.lineId} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isComplete ? 'textMuted' : 'textDefault'}>
          {title}
        </AppText>
        <TrainDetails {...details} />
      </View>
      {isComplete && <Icon name="checkmark-circle" color="statusPositive" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
