import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TabScreen } from '@/components/ui/TabScreen';
import type { TabScreenProps } from '@/navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  return (
    <TabScreen
      title="Pylon"
      headerAccessory={
        <IconButton
          icon="settings-outline"
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScreenScrollView>
        <Button label="Plan a trip" icon="search" onPress={() => navigation.navigate('PlanTrip')} />
        <EmptyState
          icon="bookmark-outline"
          title="No saved trips yet"
          message="Plan a trip and save it to see its next train here."
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
