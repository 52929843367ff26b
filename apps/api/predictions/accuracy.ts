import { MINUTE_MS, SECOND_MS, type StopTime } from '@pylon/core';
import type { Forecast } from './forecast';
import type { Passage } from './passages';
import type { PredictionContext } from './prediction-context';

/** The first four are the ETA Accuracy Benchmark's. A horizon is the actual arrival minus the time of sampling. */
export const HORIZON_BUCKETS = [
  { label: '0-3 min', endSeconds: 180, earlyToleranceSeconds: 30, lateToleranceSeconds: 90 },
  { label: '3-6 min', endSeconds: 360, earlyToleranceSeconds: 60, lateToleranceSeconds: 150 },
  { label: '6-10 min', endSeconds: 600, earlyToleranceSeconds: 60, lateToleranceSeconds: 210 },
  { label: '10-15 min', endSeconds: 900, earlyToleranceSeconds: 90, lateToleranceSeconds: 270 },
  { label: '15-40 min', endSeconds: 2400, earlyToleranceSeconds: 90, lateToleranceSeconds: 270 },
];
export type HorizonBucket = (typeof HORIZON_BUCKETS)[number];

const SAMPLE_INTERVAL_MS = 3 * MINUTE_MS;

type Predictor = 'pylon' | 'operator';

/** One earlier prediction, compared with the arrival that was then observed. */
export interface AccuracySample {
  predictor: Predictor;
  /** The label of the horizon bucket, such as "0-3 min". */
  horizon: string;
  /** Actual minus predicted time: negative when the train came early. */
  errorSeconds: number;
  isWithinTolerance: boolean;
}

interface RecordedPrediction {
  predictor: Predictor;
  sampleTime: number;
  stopTimes: StopTime[];
}

interface AccuracyMonitor {
  /** Keeps our predictions and WMATA's for each live train, every 3 minutes. */
  recordForecast(context: PredictionContext, forecast: Forecast): void;
  scorePassage(passage: Passage): AccuracySample[];
}

export function findHorizonBucket(horizonSeconds: number): HorizonBucket | undefined {
  return horizonSeconds < 0 ? undefined : HORIZON_BUCKETS.find(bucket => horizonSeconds < bucket.endSeconds);
}

export function isWithinTolerance(bucket: HorizonBucket, errorSeconds: number): boolean {
  return errorSeconds >= -bucket.earlyToleranceSeconds && errorSeconds <= bucket.lateToleranceSeconds;
}

export function createAccuracyMonitor(): AccuracyMonitor {
  let predictionsByTrainId = new Map<string, RecordedPrediction[]>();
  let lastSampleTime = -Infinity;

  return {
    recordForecast({ currentTime, tripUpdatesByOperatorTrainId }, { trains, operatorTrainIds }) {
      if (currentTime - lastSampleTime < SAMPLE_INTERVAL_MS) return;
      lastSampleTime = currentTime;
      predictionsByTrainId = new Map(
        trains.map(({ trainId, direction, stopTimes }) => {
          const earlierPredictions = (predictionsByTrainId.get(trainId) ?? []).filter(({ sampleTime }) =>
            findHorizonBucket((currentTime - sampleTime) / SECOND_MS)
          );
          const tripUpdate = tripUpdatesByOperatorTrainId
            .get(operatorTrainIds[trainId] ?? '')
            ?.find(update => update.direction === direction);
          const operatorStopTimes = (tripUpdate?.stopTimeUpdates ?? []).flatMap(({ stationId, time }) =>
            time === null ? [] : { stationId, arrivalTime: time }
          );
          const predictions: RecordedPrediction[] = [
            ...earlierPredictions,
            { predictor: 'pylon', sampleTime: currentTime, stopTimes },
            { predictor: 'operator', sampleTime: currentTime, stopTimes: operatorStopTimes },
          ];
          return [trainId, predictions];
        })
      );
    },

    scorePassage: passage =>
      (predictionsByTrainId.get(passage.trainId) ?? []).flatMap(
        prediction => scorePrediction(prediction, passage) ?? []
      ),
  };
}

function scorePrediction(
  { predictor, sampleTime, stopTimes }: RecordedPrediction,
  { segment, endTime }: Passage
): AccuracySample | undefined {
  const stopTime = stopTimes.find(({ stationId }) => stationId === segment.toStationId);
  const bucket = findHorizonBucket((endTime - sampleTime) / SECOND_MS);
  if (!stopTime || !bucket) return undefined;
  const errorSeconds = (endTime - stopTime.arrivalTime) / SECOND_MS;
  return { predictor, horizon: bucket.label, errorSeconds, isWithinTolerance: isWithinTolerance(bucket, errorSeconds) };
}
