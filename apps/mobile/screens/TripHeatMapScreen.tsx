import type { ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import { HeatMapView } from '@/components/heat-map/HeatMapView';
import { StackScreen } from '@/components/ui/StackScreen';
import type { StackScreenProps } from '@/navigation/routes';

/** Opens above the trip rather than in the Heat Maps tab, so that Back returns to the trip. */
export function TripHeatMapScreen({ route }: StackScreenProps<'TripHeatMap'>): ReactElement {
  return (
    <StackScreen title="Heat map">
      <NetworkGate>
        <HeatMapView leg={route.params.leg} />
      </NetworkGate>
    </StackScreen>
  );
}
