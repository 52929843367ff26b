import { getElement, groupBy } from '../collections';
import { getStationGroupId, type Network } from '../network/network';
import type { Direction } from '../schemas/primitives';
import type { JourneyContext } from './journey';
import { reverseDirection } from './reverse-trip';
import { getPlatformTransferSeconds, type Platform } from './transfer-time';

/** Where a rider boards or alights: a whole station, or in step-free mode, where the walks differ, one platform. */
interface RaptorNode extends Platform {
  index: number;
  groupId: string;
}

interface RaptorTransfer {
  fromNodeIndex: number;
  toNodeIndex: number;
  seconds: number;
}

export interface RaptorStop {
  stationId: string;
  groupId: string;
  nodeIndex: number;
  arrivalOffset: number;
  departureOffset: number;
}

export interface RaptorPattern {
  lineId: string;
  direction: Direction;
  stops: RaptorStop[];
  /** The first departure of each trip, in ascending order. */
  startSeconds: number[];
}

/** The trips of one service day, with numbered nodes so that the search can keep its state in arrays. */
export interface RaptorIndex {
  nodeCount: number;
  nodesByGroupId: Map<string, RaptorNode[]>;
  /** Includes the transfer from each node to itself. */
  transfersByNodeIndex: Map<number, RaptorTransfer[]>;
  patterns: RaptorPattern[];
}

export function buildRaptorIndex(network: Network, context: JourneyContext): RaptorIndex {
  const nodesByKey = new Map<string, RaptorNode>();

  function ensureNode(stationId: string, direction: Direction): RaptorNode {
    const groupId = getStationGroupId(network, stationId);
    const key = context.isStepFree ? `${stationId} ${direction}` : groupId;
    const node = nodesByKey.get(key) ?? { index: nodesByKey.size, groupId, stationId, direction };
    nodesByKey.set(key, node);
    return node;
  }

  const patterns = context.day.journeyTripGroups.map(({ pattern, startSeconds }) => ({
    lineId: pattern.lineId,
    direction: pattern.direction,
    stops: pattern.stationIds.map((stationId, stopIndex) => {
      const node = ensureNode(stationId, pattern.direction);
      return {
        stationId,
        groupId: node.groupId,
        nodeIndex: node.index,
        arrivalOffset: getElement(pattern.arrivalOffsets, stopIndex),
        departureOffset: getElement(pattern.departureOffsets, stopIndex),
      };
    }),
    startSeconds,
  }));
  const nodesByGroupId = groupBy(nodesByKey.values(), node => node.groupId);
  const transfers = [...nodesByGroupId.values()].flatMap(nodes => listTransfers(nodes, context));
  return { nodeCount: nodesByKey.size, nodesByGroupId, transfersByNodeIndex: indexTransfers(transfers), patterns };
}

function listTransfers(stationNodes: RaptorNode[], { schedule, isStepFree }: JourneyContext): RaptorTransfer[] {
  return stationNodes.flatMap(fromNode =>
    stationNodes.map(toNode => ({
      fromNodeIndex: fromNode.index,
      toNodeIndex: toNode.index,
      seconds: getPlatformTransferSeconds(schedule, fromNode, toNode, isStepFree),
    }))
  );
}

function indexTransfers(transfers: RaptorTransfer[]): Map<number, RaptorTransfer[]> {
  return groupBy(transfers, transfer => transfer.fromNodeIndex);
}

/**
 * Runs every trip of `index` backward, with negated times. The earliest arrival at the origin in the result is the
 * latest departure from it in `index`, so one search answers both "depart at" and "arrive by".
 */
export function reverseRaptorIndex(index: RaptorIndex): RaptorIndex {
  const patterns = index.patterns.map(({ lineId, direction, stops, startSeconds }) => ({
    lineId,
    direction: reverseDirection(direction),
    stops: stops.map(reverseStop).reverse(),
    startSeconds: startSeconds.map(seconds => -seconds).reverse(),
  }));
  const transfers = [...index.transfersByNodeIndex.values()].flat().map(reverseTransfer);
  return { ...index, patterns, transfersByNodeIndex: indexTransfers(transfers) };
}

function reverseStop({ stationId, groupId, nodeIndex, arrivalOffset, departureOffset }: RaptorStop): RaptorStop {
  return { stationId, groupId, nodeIndex, arrivalOffset: -departureOffset, departureOffset: -arrivalOffset };
}

function reverseTransfer({ fromNodeIndex, toNodeIndex, seconds }: RaptorTransfer): RaptorTransfer {
  return { fromNodeIndex: toNodeIndex, toNodeIndex: fromNodeIndex, seconds };
}
