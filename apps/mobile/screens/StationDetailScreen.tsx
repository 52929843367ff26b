import { getStationName } from '@pylon/core';
import type { ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import { StationBoard } from '@/components/stations/StationBoard';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StackScreen } from '@/components/ui/StackScreen';
import { useOptionalNetwork } from '@/hooks/useStaticData';
import type { StackScreenProps } from '@/navigation/routes';

export function StationDetailScreen({ navigation, route }: StackScreenProps<'StationDetail'>): ReactElement {
  const { stationId } = route.params;
  const network = useOptionalNetwork();
  const planActions = [
    { label: 'Trip from here', onPress: () => navigation.navigate('PlanTrip', { originId: stationId }) },
    { label: 'Trip to here', onPress: () => navigation.navigate('PlanTrip', { destinationId: stationId }) },
  ];
  return (
    <StackScreen
      title={network ? getStationName(network, stationId) : 'Station'}
      footer={<ButtonRow actions={planActions} />}
    >
      <NetworkGate>
        <StationBoard stationId={stationId} />
      </NetworkGate>
    </StackScreen>
  );
}
