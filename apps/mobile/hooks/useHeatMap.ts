import {
  getLineServiceStatus,
  listHeatMapStops,
  listHeatMapTrains,
  listLegStationIds,
  type Direction,
  type HeatMapStop,
  type HeatMapTrain,
  type Leg,
  type Line,
} from '@pylon/core';
import type { DataStatus } from '@/services/api/data-status';
import { useSegments, useTrains } from './useLiveData';
import { useRiderContext } from './useRiderContext';

export interface HeatMap {
  stops: HeatMapStop[];
  /** Empty unless the positions are live: a train is soon far from its last known one. */
  trains: HeatMapTrain[];
  /** The status of the segments or, while they are live, of the trains. */
  status: DataStatus;
  /** Set while the timetable has no service and no train is running. */
  servicePause: { firstTrainTime: number | null } | undefined;
  isLoading: boolean;
  hasLiveSegments: boolean;
  updateTime: number | null;
  refresh: () => Promise<unknown>;
}

export function useHeatMap(line: Line, direction: Direction, leg: Leg | undefined): HeatMap {
  const { network, schedule, currentTime } = useRiderContext();
  const segments = useSegments([{ lineId: line.id, direction }]);
  const positions = useTrains([line.id]);
  const stops = listHeatMapStops(line, direction, segments.data ?? [], leg && listLegStationIds(network, leg));
  const trains = positions.status.kind === 'live' ? listHeatMapTrains(stops, direction, positions.data ?? []) : [];
  const service = getLineServiceStatus(schedule, line, direction, currentTime);
  const hasLiveSegments = segments.status.kind === 'live';
  return {
    stops,
    trains,
    status: hasLiveSegments ? positions.status : segments.status,
    servicePause: service.kind === 'noService' && trains.length === 0 ? service : undefined,
    isLoading: segments.status.kind === 'loading',
    hasLiveSegments,
    updateTime: segments.status.observationTime,
    refresh: () => Promise.all([segments.refresh(), positions.refresh()]),
  };
}
