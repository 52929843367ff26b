export type Predictor = 'pylon' | 'operator';

/** One earlier prediction, compared with the arrival that was then observed. */
export interface AccuracySample {
  predictor: Predictor;
  /** The label of the horizon bucket, such as "0-3 min". */
  horizon: string;
  /** Actual minus predicted time: negative when the train came early. */
  errorSeconds: number;
  isWithinTolerance: boolean;
}
