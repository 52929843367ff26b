import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { NetworkGate } from '@/components/data/NetworkGate';
import { StationSearch } from '@/components/station-search/StationSearch';
import { TabScreen } from '@/components/ui/TabScreen';
import type { TabScreenProps } from '@/navigation/routes';

export function StationsScreen({ navigation }: TabScreenProps<'Stations'>): ReactElement {
  function openStation(stationId: string): void {
    Keyboard.dismiss();
    navigation.navigate('StationDetail', { stationId });
  }

  return (
    <TabScreen title="Stations">
      <NetworkGate>
        <StationSearch onSelect={station => openStation(station.id)} />
      </NetworkGate>
    </TabScreen>
  );
}
