import { getStationName, type Route } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadge } from '@/components/ui/LineBadge';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { formatCount } from '@/utils/format-text';

interface RouteLegsProps {
  route: Route;
}

/** One line for each leg, so that several routes can be compared on one screen. */
export function RouteLegs({ route: { legs, journey } }: RouteLegsProps): ReactElement {
  const network = useNetwork();

  return (
    <View style={styles.list}>
      {legs.map((leg, index) => (
        <View key={leg.fromStationId} style={styles.leg}>
          <LineBadge lineId={journey?.rides[index]?.lineId ?? leg.lineId} />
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
