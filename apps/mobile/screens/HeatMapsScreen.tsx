import type { ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import { HeatMapView } from '@/components/heat-map/HeatMapView';
import { TabScreen } from '@/components/ui/TabScreen';

export function HeatMapsScreen(): ReactElement {
  return (
    <TabScreen title="Heat Maps">
      <NetworkGate>
        <HeatMapView />
      </NetworkGate>
    </TabScreen>
  );
}
