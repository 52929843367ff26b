import {
  formatIsoTime,
  listLegStationIds,
  type Arrival,
  type LiveTrain,
  type SessionObservation,
  type SessionRequests,
} from '../src';
import { buildArrival, buildLeg, buildLiveTrain, getTestTime } from './builders';
import { network, SEGMENT_MINUTES } from './network-fixture';
import { buildResponse } from './rider-context';

const DWELL_MINUTES = 0.25;

/** A train that is at the first station of `path`, such as 'OR K08 D13', at `startMinute` and never falls behind. */
export interface TrainRun {
  trainId: string;
  path: string;
  startMinute: number;
  scheduledTripId?: string;
  /** Before this minute, the run is a scheduled prediction without a position. */
  liveMinute?: number;
}

function listStops({ path, startMinute }: TrainRun) {
  const stationIds = listLegStationIds(network, buildLeg(path));
  return stationIds.map((stationId, index) => ({
    stationId,
    previousStationId: stationIds[index - 1] ?? stationId,
    minute: startMinute + index * SEGMENT_MINUTES,
  }));
}

function listUpcomingStops(run: TrainRun, minute: number) {
  return listStops(run).filter(stop => minute <= stop.minute + DWELL_MINUTES);
}

function getRunFields({ trainId, path, scheduledTripId }: TrainRun) {
  const { lineId, direction, toStationId } = buildLeg(path);
  return { trainId, lineId, direction, endStationId: toStationId, scheduledTripId: scheduledTripId ?? null };
}

function isLive({ liveMinute = -Infinity }: TrainRun, minute: number) {
  return minute >= liveMinute;
}

export function listRunTrains(runs: TrainRun[], minute: number): LiveTrain[] {
  return runs.flatMap(run => {
    const [stop] = listUpcomingStops(run, minute);
    if (!stop || !isLive(run, minute)) return [];
    return buildLiveTrain({
      ...getRunFields(run),
      lastStationId: stop.previousStationId,
      nextStationId: stop.stationId,
      secondsToNext: Math.max(0, stop.minute - minute) * 60,
      observedAt: formatIsoTime(getTestTime(minute)),
    });
  });
}

export function listRunArrivals(runs: TrainRun[], stationId: string, minute: number): Arrival[] {
  return runs.flatMap(run => {
    const stop = listUpcomingStops(run, minute).find(candidate => candidate.stationId === stationId);
    if (!stop) return [];
    const arrival = buildArrival({ ...getRunFields(run), stationId, arrivalTime: getTestTime(stop.minute) });
    return isLive(run, minute) ? arrival : { ...arrival, kind: 'scheduled', trainId: null, cars: null };
  });
}

/** Answers `requests` as the server would `minute` minutes after `TEST_TIME`. */
export function observeRuns(runs: TrainRun[], requests: SessionRequests, minute: number): SessionObservation {
  const trains = listRunTrains(runs, minute);
  const observationTime = getTestTime(minute);
  return {
    trainsByLineId: new Map(
      requests.lineIds.map(id => [id, { items: trains.filter(train => train.lineId === id), observationTime }])
    ),
    arrivalsByStationId: new Map(
      requests.stationIds.map(id => [id, buildResponse(listRunArrivals(runs, id, minute), minute)])
    ),
  };
}
