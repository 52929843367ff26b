import type { ReactElement } from 'react';
import { AlertList } from '@/components/alerts/AlertList';
import { NetworkGate } from '@/components/data/NetworkGate';
import { TabScreen } from '@/components/ui/TabScreen';

export function AlertsScreen(): ReactElement {
  return (
    <TabScreen title="Alerts">
      <NetworkGate>
        <AlertList />
      </NetworkGate>
    </TabScreen>
  );
}
