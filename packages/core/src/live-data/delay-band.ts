import type { DelayBand } from '../schemas/live-data';

/** Classifies the unrounded `ratio` of a segment's current time to its typical time. */
export function getDelayBand(ratio: number): Exclude<DelayBand, 'nodata'> {
  if (ratio < 1.2) return 'normal';
  if (ratio < 1.5) return 'slow';
  if (ratio <= 2) return 'delayed';
  return 'severe';
}
