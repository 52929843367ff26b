import { getStationName, type Arrival, type LegProgress, type Network } from '@pylon/core';
import { formatLineNames } from '@/utils/format-lines';

/** Formats "Red Line to Glenmont", which is how the signs on the platform name a train. */
export function formatTrainName(network: Network, train: Pick<Arrival, 'lineId' | 'endStationId'>): string {
  return `${formatLineNames(network, [train.lineId])} to ${getStationName(network, train.endStationId)}`;
}

/** Names only the line while no train is known for `leg`. */
export function formatLegTrainName(network: Network, leg: LegProgress): string {
  return leg.departure ? formatTrainName(network, leg.departure) : formatLineNames(network, [leg.lineId]);
}
