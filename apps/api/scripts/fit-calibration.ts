import type { FeedResponse, TrainReport } from '../feeds/operator-feed';
import { EMPTY_CALIBRATION, type Calibration } from '../predictions/calibration';
import { createPredictionEngine } from '../predictions/prediction-engine';
import type { StaticData } from './recording-replay';

/** One pass over the recordings for each rate. The falling rates let the times settle. */
const LEARNING_RATES = [0.6, 0.5, 0.4, 0.3, 0.2, 0.15, 0.1, 0.05];

/** Learns the typical times as the server does, starting from the timetable's. Each recording is a list of polls. */
export function fitCalibration(staticData: StaticData, recordings: FeedResponse<TrainReport>[][]): Calibration {
  let calibration = EMPTY_CALIBRATION;
  for (const rate of LEARNING_RATES) {
    for (const responses of recordings) {
      const learningRates = { normalSegment: rate, delayedSegment: rate, departure: rate };
      const engine = createPredictionEngine({ ...staticData, calibration, learningRates });
      for (const response of responses) engine.applyTrainPositions(response);
      calibration = engine.exportCalibration();
    }
  }
  return calibration;
}
