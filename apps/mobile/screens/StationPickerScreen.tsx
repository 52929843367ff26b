import type { ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import { StationSearch } from '@/components/station-search/StationSearch';
import { StackScreen } from '@/components/ui/StackScreen';
import type { StackScreenProps } from '@/navigation/routes';

export function StationPickerScreen({ navigation, route }: StackScreenProps<'StationPicker'>): ReactElement {
  const { field } = route.params;
  return (
    <StackScreen title={field === 'originId' ? 'Where from?' : 'Where to?'} isModal>
      <NetworkGate>
        <StationSearch
          isGroupedByLine
          autoFocus
          onSelect={station => navigation.popTo('PlanTrip', { [field]: station.id }, { merge: true })}
        />
      </NetworkGate>
    </StackScreen>
  );
}
