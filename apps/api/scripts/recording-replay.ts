import { formatIsoTime } from '@pylon/core';
import type { FeedResponse, TrainReport, TripUpdate } from '../feeds/operator-feed';
import { openRecordedFeed, type RecordedFeedOptions } from '../feeds/recorded-feed';
import { EMPTY_FORECAST, type Forecast } from '../predictions/forecast';
import { createPredictionEngine, type PredictionEngineOptions } from '../predictions/prediction-engine';

export interface RecordedPoll {
  positions: FeedResponse<TrainReport>;
  /** The newest response that is not later than `positions`, unless it is unreadable. */
  tripUpdates: FeedResponse<TripUpdate> | undefined;
}

export type StaticData = Pick<PredictionEngineOptions, 'gtfs' | 'standardRoutes'>;

export interface Recording {
  readStaticData: () => Promise<StaticData>;
  /** Reads the polls in order of time. */
  readPolls: () => AsyncIterable<RecordedPoll>;
}

export async function openRecording(files: Omit<RecordedFeedOptions, 'clock'>): Promise<Recording> {
  let currentTime = 0;
  const feed = await openRecordedFeed({ ...files, clock: () => currentTime });

  /** The server, too, continues after a response that it cannot parse. */
  function skipResponse(error: unknown): undefined {
    console.warn(`Skipped a response at ${formatIsoTime(currentTime)}: ${String(error)}`);
  }

  return {
    readStaticData: async () => ({
      standardRoutes: (await feed.fetchStandardRoutes()).rows,
      gtfs: await feed.fetchGtfs(),
    }),
    async *readPolls() {
      for (currentTime of feed.pollTimes) {
        const positions = await feed.fetchTrainPositions().catch(skipResponse);
        if (positions) yield { positions, tripUpdates: await feed.fetchTripUpdates().catch(skipResponse) };
      }
    },
  };
}

/** The returned function applies the next poll as the server does, and returns the forecast then served. */
export function createPollReplayer(options: PredictionEngineOptions): (poll: RecordedPoll) => Forecast {
  const engine = createPredictionEngine(options);
  let forecast = EMPTY_FORECAST;
  return ({ positions, tripUpdates }) => {
    if (tripUpdates) engine.applyTripUpdates(tripUpdates);
    if (engine.applyTrainPositions(positions).isObservation) forecast = engine.buildForecast(positions.fetchTime);
    return forecast;
  };
}
