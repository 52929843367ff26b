import { getStationName, listRouteLineIds, listRouteTrains, type Leg, type RouteTrain } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DataStatusPill } from '@/components/data/DataStatusPill';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useTrains } from '@/hooks/useLiveData';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useNetwork } from '@/hooks/useStaticData';
import { RouteTrainRow } from './RouteTrainRow';

interface RouteTrainListProps {
  legs: Leg[];
  trackedTrainId?: string;
  onSelect: (routeTrain: RouteTrain) => void;
}

/** Lists the trains that are on `legs` now, leg by leg in the direction of travel. */
export function RouteTrainList({ legs, trackedTrainId, onSelect }: RouteTrainListProps): ReactElement {
  const network = useNetwork();
  const { data: trains = [], status, refresh } = useTrains(listRouteLineIds(network, legs));
  const refreshControl = useRefreshControl(refresh);
  const routeTrains = listRouteTrains(network, legs, trains);

  function renderEmptyState(): ReactElement {
    if (status.kind === 'loading') return <SkeletonRows />;
    const isLive = status.kind === 'live';
    return (
      <EmptyState
        icon={isLive ? 'subway-outline' : 'cloud-offline-outline'}
        title={isLive ? 'No trains on this route right now' : 'Couldn’t load trains'}
        message={isLive ? 'Your train can take a moment to appear.' : 'Try again at the next station.'}
        action={{ label: 'Retry', onPress: () => void refresh() }}
      />
    );
  }

  function renderLeg({ fromStationId, toStationId }: Leg, legIndex: number): ReactElement | null {
    const legTrains = routeTrains.filter(routeTrain => routeTrain.legIndex === legIndex);
    if (legTrains.length === 0) return null;
    return (
      <View key={fromStationId}>
        <SectionLabel label={`${getStationName(network, fromStationId)} to ${getStationName(network, toStationId)}`} />
        {legTrains.map(({ train }) => (
          <RouteTrainRow
            key={train.trainId}
            train={train}
            isTracked={train.trainId === trackedTrainId}
            onPress={() => onSelect({ train, legIndex })}
          />
        ))}
      </View>
    );
  }

  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <DataStatusPill status={status} />
      {routeTrains.length === 0 ? renderEmptyState() : legs.map(renderLeg)}
    </ScreenScrollView>
  );
}
