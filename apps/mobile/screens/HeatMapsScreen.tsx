import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import type { LineDirection } from '@/components/heat-map/HeatMapHeader';
import { HeatMapView } from '@/components/heat-map/HeatMapView';
import { TabScreen } from '@/components/ui/TabScreen';
import { useFavorites } from '@/hooks/useStores';
import type { TabScreenProps } from '@/navigation/routes';

export function HeatMapsScreen({ navigation, route }: TabScreenProps<'HeatMaps'>): ReactElement {
  const leg = route.params?.leg;
  const firstFavoriteLeg = useFavorites().favorites[0]?.legs[0];
  const [selection, setSelection] = useState<LineDirection>();

  function selectLine(lineDirection: LineDirection): void {
    setSelection(lineDirection);
    navigation.setParams({ leg: undefined });
  }

  // The tab outlives the trip, so leaving it keeps the leg's line and removes the mark.
  const handleBlur = useEffectEvent(() => {
    if (leg) selectLine(leg);
  });
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);

  return (
    <TabScreen title="Heat Maps">
      <NetworkGate>
        <HeatMapView selection={leg ?? selection ?? firstFavoriteLeg} leg={leg} onChange={selectLine} />
      </NetworkGate>
    </TabScreen>
  );
}
