import { formatClockTime, getStationName, type LegProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RUSH_HOUR_PLUS_LABEL, RushHourPlusIcon } from '@/components/arrivals/RushHourPlusIcon';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LineBadge } from '@/components/ui/LineBadge';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatLegTrainName } from './train-text';

interface LegHeaderProps {
  leg: LegProgress;
  hasTimes: boolean;
}

export function LegHeader({ leg, hasTimes }: LegHeaderProps): ReactElement {
  const network = useNetwork();
  const { departure, isComplete } = leg;
  const title = formatLegTrainName(network, leg);
  const stationName = getStationName(network, leg.toStationId);
  const details = [
    hasTimes ? `${stationName} at ${formatClockTime(leg.arrivalTime)}` : `To ${stationName}`,
    ...(departure?.cars && !isComplete ? [formatCount(departure.cars, 'car')] : []),
  ];

  return (
    <View
      accessible
      accessibilityRole="header"
      accessibilityLabel={joinLabelParts([
        title,
        ...details,
        departure?.isRushHourPlus && RUSH_HOUR_PLUS_LABEL,
        isComplete && 'completed',
      ])}
      style={styles.row}
    >
      <LineBadge network={network} lineId={leg.lineId} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isComplete ? 'textMuted' : 'textDefault'}>
          {title}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {details.join(' · ')}
        </AppText>
      </View>
      {departure?.isRushHourPlus && <RushHourPlusIcon />}
      {isComplete && <Icon name="checkmark-circle" color="statusPositive" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
