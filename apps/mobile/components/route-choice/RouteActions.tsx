import { HOUR_MS, type Route } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';

/** A session polls the server, and on Android keeps a service running, from the moment that it starts. */
const MAX_TRACKING_LEAD_HOURS = 2;

interface RouteActionsProps {
  route: Route;
  currentTime: number;
  onStartTracking: () => void;
  onOpenArrivals: () => void;
  onSave: () => void;
}

export function RouteActions({
  route: { journey },
  currentTime,
  onStartTracking,
  onOpenArrivals,
  onSave,
}: RouteActionsProps): ReactElement {
  const isTooEarly = journey !== null && journey.departureTime - currentTime > MAX_TRACKING_LEAD_HOURS * HOUR_MS;
  return (
    <View style={styles.actions}>
      <Button label="Start tracking" icon="navigate" isDisabled={isTooEarly} onPress={onStartTracking} />
      {isTooEarly && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {`You can start tracking ${MAX_TRACKING_LEAD_HOURS} hours before the train leaves.`}
        </AppText>
      )}
      <View style={styles.secondaryActions}>
        <Button label="Arrivals" variant="outlined" onPress={onOpenArrivals} style={styles.secondaryAction} />
        <Button label="Save as favorite" variant="outlined" onPress={onSave} style={styles.secondaryAction} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
  note: { textAlign: 'center' },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondaryAction: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
