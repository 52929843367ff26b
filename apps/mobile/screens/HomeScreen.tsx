import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NetworkGate } from '@/components/data/NetworkGate';
import { NoFavorites } from '@/components/favorites/NoFavorites';
import { FavoriteList } from '@/components/home/FavoriteList';
import { ActiveTripCard } from '@/components/tracking/ActiveTripCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TabScreen } from '@/components/ui/TabScreen';
import { SPACING } from '@/constants/theme';
import { useFavorites, useStorageStatus } from '@/hooks/useStores';
import type { TabScreenProps } from '@/navigation/routes';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { favorites } = useFavorites();
  const { hasFailedRead } = useStorageStatus();
  const header = (
    <View style={styles.header}>
      <NetworkGate isSilent>
        <ActiveTripCard onPress={() => navigation.navigate('TripTracker')} />
      </NetworkGate>
      <Button label="Plan a trip" icon="search" onPress={() => navigation.navigate('PlanTrip')} />
    </View>
  );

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
      {favorites.length === 0 ? (
        <ScreenScrollView>
          {header}
          {!hasFailedRead && <NoFavorites />}
        </ScreenScrollView>
      ) : (
        <NetworkGate>
          <FavoriteList
            header={header}
            favorites={favorites}
            onOpenFavorite={trip => navigation.navigate('Arrivals', { trip })}
            onEdit={() => navigation.navigate('EditFavorites')}
          />
        </NetworkGate>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
