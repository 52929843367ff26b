import { buildNetwork, buildSchedule, MINUTE_MS, SECOND_MS, type Arrival, type Schedule } from '@pylon/core';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import { buildTimetable } from '../gtfs/timetable';
import type { Calibration } from '../predictions/calibration';
import type { Forecast } from '../predictions/forecast';
import { listStationArrivals } from '../predictions/station-arrivals';
import { createPollReplayer, type Recording } from './recording-replay';

const MAX_HORIZON_MS = 50 * MINUTE_MS;

export const PREDICTION_COLUMNS = [
  'sampled_at',
  'train_id',
  'trip_id',
  'station_id',
  'direction',
  'arrives_at',
] as const;

/** A prediction under WMATA's own ids, either of which may be empty. Times are Unix seconds. */
export type PredictionRow = Record<(typeof PREDICTION_COLUMNS)[number], string>;

export interface PredictionLister {
  /** Lists what `/predictions` would answer for every station. */
  listArrivals(forecast: Forecast, currentTime: number): Arrival[];
  listRows(forecast: Forecast, currentTime: number): PredictionRow[];
}

export function createPredictionLister(gtfs: GtfsDataset): PredictionLister {
  const network = buildNetwork(gtfs.stations, gtfs.lines);
  const gtfsTripIds = new Map<string | null, string>(gtfs.trips.map(trip => [trip.scheduledTripId, trip.tripId]));
  let schedule: Schedule | undefined;

  function listArrivals(forecast: Forecast, currentTime: number): Arrival[] {
    schedule ??= buildSchedule(buildTimetable(gtfs, currentTime));
    const sources = { forecast, network, schedule };
    return network.stationGroups.flatMap(group => listStationArrivals(sources, { stationId: group.id }, currentTime));
  }

  function listRows(forecast: Forecast, currentTime: number): PredictionRow[] {
    const expectedTrainIds = new Map<string | null, string | null>(
      forecast.pendingRuns.map(run => [run.scheduledTripId, run.operatorTrainId])
    );
    return listArrivals(forecast, currentTime)
      .filter(arrival => arrival.arrivalTime <= currentTime + MAX_HORIZON_MS)
      .map(({ trainId, scheduledTripId, stationId, direction, arrivalTime }) => ({
        sampled_at: String(Math.floor(currentTime / SECOND_MS)),
        train_id: (trainId ? forecast.operatorTrainIds[trainId] : expectedTrainIds.get(scheduledTripId)) ?? '',
        trip_id: gtfsTripIds.get(scheduledTripId) ?? '',
        station_id: stationId,
        direction: String(direction),
        arrives_at: String(Math.floor(arrivalTime / SECOND_MS)),
      }));
  }

  return { listArrivals, listRows };
}

/** Yields, for each poll of `recording`, every prediction that the API would then serve. */
export async function* generatePredictionRows(
  recording: Recording,
  calibration?: Calibration
): AsyncGenerator<PredictionRow> {
  const staticData = await recording.readStaticData();
  const replayPoll = createPollReplayer({ ...staticData, calibration });
  const lister = createPredictionLister(staticData.gtfs);
  for await (const poll of recording.readPolls()) yield* lister.listRows(replayPoll(poll), poll.positions.fetchTime);
}
