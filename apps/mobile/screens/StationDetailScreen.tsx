import { getStationName } from '@pylon/core';
import type { ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import { StationBoard } from '@/components/stations/StationBoard';
import { StackScreen } from '@/components/ui/StackScreen';
import { useOptionalNetwork } from '@/hooks/useStaticData';
import type { StackScreenProps } from '@/navigation/routes';

export function StationDetailScreen({ route }: StackScreenProps<'StationDetail'>): ReactElement {
  const { stationId } = route.params;
  const network = useOptionalNetwork();
  return (
    <StackScreen title={network ? getStationName(network, stationId) : 'Station'}>
      <NetworkGate>
        <StationBoard stationId={stationId} />
      </NetworkGate>
    </StackScreen>
  );
}
