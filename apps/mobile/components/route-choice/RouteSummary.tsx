import { formatClockTime, type Route } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import { formatDay } from '@/utils/format-time';
import { formatTransferCount } from './format-route';

interface RouteSummaryProps {
  route: Route;
  currentTime: number;
}

export function RouteSummary({ route, currentTime }: RouteSummaryProps): ReactElement {
  const { legs, totalMinutes, journey } = route;
  const departureDay = formatDay(journey?.departureTime ?? currentTime, currentTime);
  return (
    <View style={styles.row}>
      <Countdown minutes={totalMinutes} />
      <View style={styles.content}>
        <AppText variant="bodyStrong">
          {journey
            ? `${formatClockTime(journey.departureTime)} – ${formatClockTime(journey.arrivalTime)}`
            : 'Typical time'}
        </AppText>
        <View style={styles.pills}>
          <StatusPill label={formatTransferCount(route)} tone={legs.length === 1 ? 'positive' : 'neutral'} />
          {departureDay !== formatDay(currentTime, currentTime) && (
            <StatusPill icon="calendar-outline" label={departureDay} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
