import type { LiveTrain } from '../live-data/live-train';
import type { DelayBand, SegmentPerformance } from '../schemas/live-data';
import type { Line } from '../schemas/network';
import type { Direction } from '../schemas/primitives';
import { listLineSections, type LineSection } from './line-sections';

export interface HeatMapSegment {
  toStationId: string;
  band: DelayBand;
  /** `undefined` if the server reported nothing for the segment. */
  performance: SegmentPerformance | undefined;
  /** Whether the rider's leg runs over the segment. */
  isOnLeg: boolean;
}

/** A station and the segment that leaves it. The last station of a section has no segment. */
export interface HeatMapStop {
  key: string;
  stationId: string;
  segment: HeatMapSegment | undefined;
  section: LineSection;
}

type DelayedStop = HeatMapStop & { segment: HeatMapSegment };

export interface HeatMapTrain {
  train: LiveTrain;
  stopKey: string;
  /** The completed fraction of the stop's segment: 0 while the train stands at the stop's station. */
  progress: number;
}

/** The bands above `normal`, most severe first. */
const DELAY_BANDS: DelayBand[] = ['severe', 'delayed', 'slow'];

/** Lists the stops of every branch of `line` in `direction`, in order of travel. */
export function listHeatMapStops(
  line: Line,
  direction: Direction,
  performances: SegmentPerformance[],
  legStationIds: string[] = []
): HeatMapStop[] {
  function buildSegment(fromStationId: string, toStationId: string): HeatMapSegment {
    const performance = performances.find(
      other => other.fromStationId === fromStationId && other.toStationId === toStationId
    );
    const isOnLeg = legStationIds.includes(fromStationId) && legStationIds.includes(toStationId);
    return { toStationId, band: performance?.band ?? 'nodata', performance, isOnLeg };
  }

  return listLineSections(line, direction).flatMap((section, sectionIndex) =>
    section.stationIds.map((stationId, index) => {
      const toStationId = section.stationIds[index + 1];
      const segment = toStationId === undefined ? undefined : buildSegment(stationId, toStationId);
      return { key: `${sectionIndex}:${stationId}`, stationId, segment, section };
    })
  );
}

function locateTrain(stops: HeatMapStop[], train: LiveTrain): HeatMapTrain | undefined {
  const { lastStationId, nextStationId, secondsToNext } = train;
  if (secondsToNext === 0 || lastStationId === nextStationId) {
    const stop = stops.find(({ stationId }) => stationId === nextStationId);
    return stop && { train, stopKey: stop.key, progress: 0 };
  }

  // Two segments lead to a junction, and a train that skipped a closed station last departed neither's origin.
  const precedingStops = stops.filter(({ segment }) => segment?.toStationId === nextStationId);
  const stop = precedingStops.find(({ stationId }) => stationId === lastStationId) ?? precedingStops[0];
  const segmentSeconds = Math.max(stop?.segment?.performance?.currentSeconds ?? 0, secondsToNext);
  return stop && { train, stopKey: stop.key, progress: 1 - secondsToNext / segmentSeconds };
}

/** Positions the `trains` that run in `direction` along `stops`. A train diverted off the line is omitted. */
export function listHeatMapTrains(stops: HeatMapStop[], direction: Direction, trains: LiveTrain[]): HeatMapTrain[] {
  return trains.filter(train => train.direction === direction).flatMap(train => locateTrain(stops, train) ?? []);
}

/** Returns how much longer than typical `segment` takes now. */
export function getExtraSeconds({ performance }: HeatMapSegment): number {
  return performance ? performance.currentSeconds - performance.typicalSeconds : 0;
}

export function isSlowerThanNormal({ band }: HeatMapSegment): boolean {
  return DELAY_BANDS.includes(band);
}

/** Lists the stops whose segment is slower than normal, by band and then by extra time, worst first. */
export function listDelayedStops(stops: HeatMapStop[]): DelayedStop[] {
  return DELAY_BANDS.flatMap(band =>
    stops
      .filter((stop): stop is DelayedStop => stop.segment?.band === band)
      .sort((first, second) => getExtraSeconds(second.segment) - getExtraSeconds(first.segment))
  );
}
