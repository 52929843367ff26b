import { getElement, groupBy, type Direction } from '@pylon/core';
import type { StandardRoute } from '../feeds/operator-feed';

/** The pocket tracks of National Airport and West Falls Church have platforms, but are on no standard route. */
const POCKET_STATION_IDS_BY_CIRCUIT_ID = new Map([
  [1331, 'C10'],
  [3077, 'K06'],
  [3078, 'K06'],
]);

/** The track from one platform to the next in one direction, shared by every line that runs over it. */
export interface TrackSegment {
  id: string;
  direction: Direction;
  fromStationId: string;
  toStationId: string;
  /** The circuits of the direction's usual track. The first is the platform of `fromStationId`. */
  circuitIds: number[];
}

interface TrackPosition {
  /** The station at which a train stands, or which it last departed. */
  stationId: string;
  /** Null at a platform. */
  nextStationId: string | null;
  /** An index of `TrackSegment.circuitIds`; on the opposite track, that of the circuit alongside. 0 at a platform. */
  circuitIndex: number;
  isOnOppositeTrack: boolean;
}

/** The whole network as a train that runs in one direction meets it. */
interface TrackGraph {
  /** A circuit between a station and a junction has one position for each branch. */
  positionsByCircuitId: Map<number, TrackPosition[]>;
  /** The stations from a station to each end of the track ahead of it. */
  pathsByStationId: Map<string, string[][]>;
  segments: TrackSegment[];
}

export interface TrackLayout {
  graphs: Record<Direction, TrackGraph>;
  segments: TrackSegment[];
  segmentsByFromStationId: Map<string, TrackSegment[]>;
  /** In topological order: a platform comes after every platform that leads to it. */
  segmentsByEndPlatformId: Map<string, TrackSegment[]>;
}

export function getSegmentId(fromStationId: string, toStationId: string): string {
  return `${fromStationId}>${toStationId}`;
}

/** A platform is one side of a station: its code and a direction. */
export function getPlatformId(stationId: string, direction: Direction): string {
  return `${stationId}/${direction}`;
}

/** Finds a segment that leaves a station. There is none at the end of the track. */
export function findNextSegment(
  layout: TrackLayout,
  stationId: string,
  direction: Direction
): TrackSegment | undefined {
  return layout.segmentsByFromStationId.get(stationId)?.find(segment => segment.direction === direction);
}

/** Finds the stations from `fromStationId` to `toStationId`, both included. */
export function findPath(graph: TrackGraph, fromStationId: string, toStationId: string): string[] | undefined {
  const path = graph.pathsByStationId.get(fromStationId)?.find(stationIds => stationIds.includes(toStationId));
  return path?.slice(0, path.indexOf(toStationId) + 1);
}

/** Joins all routes into one graph, because trains run beyond the route that WMATA lists for their line. */
export function buildTrackLayout(routes: StandardRoute[]): TrackLayout {
  const graphs = { 1: buildTrackGraph(routes, 1), 2: buildTrackGraph(routes, 2) };
  function countStationsAhead({ direction, toStationId }: TrackSegment): number {
    return Math.max(...(graphs[direction].pathsByStationId.get(toStationId) ?? []).map(path => path.length));
  }
  const segments = [...graphs[1].segments, ...graphs[2].segments].sort(
    (first, second) => countStationsAhead(second) - countStationsAhead(first)
  );
  return {
    graphs,
    segments,
    segmentsByFromStationId: groupBy(segments, segment => segment.fromStationId),
    segmentsByEndPlatformId: groupBy(segments, segment => getPlatformId(segment.toStationId, segment.direction)),
  };
}

function buildTrackGraph(routes: StandardRoute[], direction: Direction): TrackGraph {
  const usualSegments = indexSegments(
    routes.filter(route => route.trackNumber === direction),
    direction
  );
  const oppositeSegments = indexSegments(
    routes.filter(route => route.trackNumber !== direction),
    direction
  );
  const positionsByCircuitId = indexPlatformPositions(routes, direction);

  for (const segment of [...usualSegments.values(), ...oppositeSegments.values()]) {
    const usualSegment = usualSegments.get(segment.id);
    if (!usualSegment) continue;
    const circuitIds = segment.circuitIds.slice(1);
    circuitIds.forEach((circuitId, index) => {
      const position = {
        stationId: segment.fromStationId,
        nextStationId: segment.toStationId,
        circuitIndex: Math.ceil(((index + 1) * (usualSegment.circuitIds.length - 1)) / circuitIds.length),
        isOnOppositeTrack: segment !== usualSegment,
      };
      positionsByCircuitId.set(circuitId, [...(positionsByCircuitId.get(circuitId) ?? []), position]);
    });
  }
  const segments = [...usualSegments.values()];
  return { positionsByCircuitId, pathsByStationId: indexPaths(segments), segments };
}

function indexSegments(routes: StandardRoute[], direction: Direction): Map<string, TrackSegment> {
  const segmentsById = new Map<string, TrackSegment>();
  for (const { circuits } of routes) {
    let fromStationId: string | undefined;
    let circuitIds: number[] = [];
    for (const { circuitId, stationId } of direction === 1 ? circuits : circuits.toReversed()) {
      if (stationId) {
        if (fromStationId) {
          const id = getSegmentId(fromStationId, stationId);
          segmentsById.set(id, { id, direction, fromStationId, toStationId: stationId, circuitIds });
        }
        fromStationId = stationId;
        circuitIds = [];
      }
      circuitIds.push(circuitId);
    }
  }
  return segmentsById;
}

/** The tail track beyond the end of a route counts as the last platform, unless another route continues over it. */
function indexPlatformPositions(routes: StandardRoute[], direction: Direction): Map<number, TrackPosition[]> {
  const positionsByCircuitId = new Map<number, TrackPosition[]>();
  function addPlatform(circuitId: number, stationId: string, isOnOppositeTrack: boolean): void {
    positionsByCircuitId.set(circuitId, [{ stationId, nextStationId: null, circuitIndex: 0, isOnOppositeTrack }]);
  }

  const mainLineCircuitIds = new Set(routes.flatMap(listMainLineCircuitIds));
  for (const { circuits, trackNumber } of routes) {
    let lastStationId = circuits.find(circuit => circuit.stationId)?.stationId;
    for (const { circuitId, stationId } of circuits) {
      lastStationId = stationId ?? lastStationId;
      const isPlatform = stationId !== null || !mainLineCircuitIds.has(circuitId);
      if (isPlatform && lastStationId) addPlatform(circuitId, lastStationId, trackNumber !== direction);
    }
  }
  for (const [circuitId, stationId] of POCKET_STATION_IDS_BY_CIRCUIT_ID) addPlatform(circuitId, stationId, false);
  return positionsByCircuitId;
}

function listMainLineCircuitIds({ circuits }: StandardRoute): number[] {
  const firstIndex = circuits.findIndex(circuit => circuit.stationId);
  const lastIndex = circuits.findLastIndex(circuit => circuit.stationId);
  return circuits.slice(firstIndex, lastIndex).map(circuit => circuit.circuitId);
}

function indexPaths(segments: TrackSegment[]): Map<string, string[][]> {
  const segmentsByFromStationId = groupBy(segments, segment => segment.fromStationId);
  function extendPath(path: string[]): string[][] {
    const nextSegments = segmentsByFromStationId.get(getElement(path, -1)) ?? [];
    const nextStationIds = nextSegments.map(segment => segment.toStationId).filter(id => !path.includes(id));
    return nextStationIds.length === 0 ? [path] : nextStationIds.flatMap(id => extendPath([...path, id]));
  }
  const stationIds = new Set(segments.flatMap(segment => [segment.fromStationId, segment.toStationId]));
  return new Map([...stationIds].map(stationId => [stationId, extendPath([stationId])]));
}
