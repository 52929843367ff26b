import { getMinutesUntil } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClock';
import { formatMinutes } from '@/utils/format-time';

interface TransferHeaderProps {
  stationName: string;
  /** When the rider reaches the station, if a train is known to take them there. */
  arrivalTime: number | undefined;
}

export function TransferHeader({ stationName, arrivalTime }: TransferHeaderProps): ReactElement {
  const minutes = useClockValue(time => (arrivalTime === undefined ? null : getMinutesUntil(arrivalTime, time)));
  return (
    <View accessible accessibilityRole="header" style={styles.header}>
      <AppText variant="sectionTitle">{`At ${stationName}`}</AppText>
      {minutes !== null && (
        <AppText variant="metadata" color="textMuted">
          {`The next train gets you there in ${formatMinutes(minutes)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, marginTop: SPACING.xxl },
});
