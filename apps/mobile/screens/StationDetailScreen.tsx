import { getStationName } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NetworkGate } from '@/components/data/NetworkGate';
import { StationBoard } from '@/components/stations/StationBoard';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/constants/theme';
import { useOptionalNetwork } from '@/hooks/useStaticData';
import type { StackScreenProps } from '@/navigation/routes';

export function StationDetailScreen({ navigation, route }: StackScreenProps<'StationDetail'>): ReactElement {
  const { stationId } = route.params;
  const network = useOptionalNetwork();
  const footer = (
    <View style={styles.footer}>
      <Button
        variant="outlined"
        label="Trip from here"
        onPress={() => navigation.navigate('PlanTrip', { originId: stationId })}
        style={styles.button}
      />
      <Button
        variant="outlined"
        label="Trip to here"
        onPress={() => navigation.navigate('PlanTrip', { destinationId: stationId })}
        style={styles.button}
      />
    </View>
  );
  return (
    <StackScreen title={network ? getStationName(network, stationId) : 'Station'} footer={footer}>
      <NetworkGate>
        <StationBoard stationId={stationId} />
      </NetworkGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
