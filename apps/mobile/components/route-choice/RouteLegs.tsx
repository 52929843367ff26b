import { getStationName, type Network, type Route } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadge } from '@/components/ui/LineBadge';
import { SPACING } from '@/constants/theme';
import { formatCount } from '@/utils/format-text';

interface RouteLegsProps {
  network: Network;
  route: Route;
}

/** One line for each leg, so that several routes can be compared on one screen. */
export function RouteLegs({ network, route: { legs, journey } }: RouteLegsProps): ReactElement {
  return (
    <View style={styles.list}>
      {legs.map((leg, index) => (
        <View key={leg.fromStationId} style={styles.leg}>
          <LineBadge network={network} lineId={journey?.rides[index]?.lineId ?? leg.lineId} />
          <AppText variant="stopName" style={styles.name}>
            {`to ${getStationName(network, leg.toStationId)}`}
          </AppText>
          <AppText variant="metadata" color="textMuted">
            {formatCount(leg.stopCount, 'stop')}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  leg: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
