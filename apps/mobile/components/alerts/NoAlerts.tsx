import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useFavorites, useSettings } from '@/hooks/useStores';
import type { DataStatus } from '@/services/api/data-status';
import { formatCount } from '@/utils/format-text';

interface NoAlertsProps {
  status: DataStatus;
  /** The number of active alerts that the favorites filter removed. */
  hiddenCount: number;
  onRetry: () => Promise<unknown>;
}

/** Explains an empty list. It says that there are no alerts only while the list is live. */
export function NoAlerts({ status, hiddenCount, onRetry }: NoAlertsProps): ReactElement {
  const { favorites } = useFavorites();
  const { updateSettings } = useSettings();
  if (status.kind === 'loading' || status.kind === 'stale') return <SkeletonRows rowCount={3} />;
  if (status.kind !== 'live') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Couldn’t load alerts"
        message="There may be disruptions that Pylon can’t show right now."
        action={{ label: 'Retry', onPress: () => void onRetry() }}
      />
    );
  }
  if (hiddenCount === 0) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title="No alerts right now"
        message="Heat Maps shows delays that haven’t been announced."
      />
    );
  }
  const hiddenText = formatCount(hiddenCount, 'alert');
  return (
    <EmptyState
      icon="bookmark-outline"
      title="No alerts for your trips"
      message={
        favorites.length > 0
          ? `${hiddenText} elsewhere on the system.`
          : `${hiddenText} on the system. Save a trip to see the ones that affect it here.`
      }
      action={{ label: 'Show all alerts', onPress: () => updateSettings({ alertsFilterFavorites: false }) }}
    />
  );
}
