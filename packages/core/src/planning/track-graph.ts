import { getElement } from '../collections';
import { listSegmentMinutes } from '../network/line-path';
import { listGroupStationIds, type Network } from '../network/network';
import type { Direction } from '../schemas/primitives';

/** One branch of a line in one direction: a rider can stay aboard over consecutive segments that share one. */
export interface Branch {
  lineId: string;
  direction: Direction;
}

/** The track from one station to an adjacent one. */
export interface TrackSegment {
  fromStationId: string;
  toStationId: string;
  toNode: TrackNode;
  minutes: number;
  branches: Branch[];
}

interface TrackNode {
  segments: TrackSegment[];
}

/** Nodes by station code. The two codes of a two-level station share a node. */
export type TrackGraph = Map<string, TrackNode>;

export function buildTrackGraph(network: Network): TrackGraph {
  const graph: TrackGraph = new Map();

  function ensureNode(stationId: string): TrackNode {
    const node = graph.get(stationId) ?? { segments: [] };
    for (const id of listGroupStationIds(network, stationId)) graph.set(id, node);
    return node;
  }

  function addSegment(fromStationId: string, toStationId: string, minutes: number, branch: Branch): void {
    const { segments } = ensureNode(fromStationId);
    const sharedSegment = segments.find(segment => segment.toStationId === toStationId);
    if (sharedSegment) sharedSegment.branches.push(branch);
    else segments.push({ fromStationId, toStationId, toNode: ensureNode(toStationId), minutes, branches: [branch] });
  }

  for (const line of network.lines) {
    for (const order of line.stationOrder) {
      const branch = { lineId: line.id, direction: order.direction };
      listSegmentMinutes(order).forEach((minutes, index) => {
        addSegment(getElement(order.stationIds, index), getElement(order.stationIds, index + 1), minutes, branch);
      });
    }
  }
  return graph;
}

/**
 * Lists every path between two different stations that visits no station twice.
 * The search can be exhaustive because Metrorail's tracks form only three loops, which allow at most eight paths.
 */
export function listTrackPaths(graph: TrackGraph, originId: string, destinationId: string): TrackSegment[][] {
  const origin = graph.get(originId);
  const destination = graph.get(destinationId);
  const paths: TrackSegment[][] = [];
  const path: TrackSegment[] = [];
  const visitedNodes = new Set<TrackNode>();
  const deadEndNodes = new Set<TrackNode>();

  function visitNode(node: TrackNode, previousNode?: TrackNode): void {
    visitedNodes.add(node);
    for (const segment of node.segments) {
      if (visitedNodes.has(segment.toNode)) continue;
      path.push(segment);
      if (segment.toNode === destination) paths.push([...path]);
      else visitNode(segment.toNode, node);
      path.pop();
    }
    // A dead end stays visited, so that the track to each terminal is searched once and not once for every path.
    if (node.segments.every(({ toNode }) => toNode === previousNode || deadEndNodes.has(toNode)))
      deadEndNodes.add(node);
    else visitedNodes.delete(node);
  }

  if (origin) visitNode(origin);
  return paths;
}
