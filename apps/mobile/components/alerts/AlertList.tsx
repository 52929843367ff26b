import { listActiveAlerts, listTripAlerts } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DataStatusPill } from '@/components/data/DataStatusPill';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import { useAlerts } from '@/hooks/useLiveData';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useNetwork } from '@/hooks/useStaticData';
import { useFavorites, useSettings } from '@/hooks/useStores';
import { AlertCard } from './AlertCard';
import { NoAlerts } from './NoAlerts';

export function AlertList(): ReactElement {
  const network = useNetwork();
  const currentTime = useCurrentTime();
  const { favorites } = useFavorites();
  const { settings, updateSettings } = useSettings();
  const { data: alerts = [], status, refresh } = useAlerts();
  const refreshControl = useRefreshControl(refresh);

  const alertsByTrip = new Map(favorites.map(trip => [trip, listTripAlerts(network, alerts, trip.legs, currentTime)]));
  const items = listActiveAlerts(alerts, currentTime).map(alert => ({
    alert,
    affectedFavorites: favorites.filter(trip => alertsByTrip.get(trip)?.includes(alert)),
  }));
  const visibleItems = settings.alertsFilterFavorites ? items.filter(item => item.affectedFavorites.length > 0) : items;

  return (
    <ScreenScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <SwitchRow
        icon="bookmark-outline"
        title="Only my favorites"
        value={settings.alertsFilterFavorites}
        onValueChange={alertsFilterFavorites => updateSettings({ alertsFilterFavorites })}
      />
      {status.kind !== 'live' && <DataStatusPill status={status} />}
      {visibleItems.map(item => (
        <AlertCard key={item.alert.id} {...item} />
      ))}
      {visibleItems.length === 0 && <NoAlerts status={status} hiddenCount={items.length} onRetry={refresh} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
