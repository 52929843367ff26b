import { getExtraSeconds, type DelayBand, type HeatMapSegment } from '@pylon/core';

/** The label and the width repeat what the color says. */
export const BAND_DISPLAY: Record<DelayBand, { label: string; barWidth: number }> = {
  normal: { label: 'Normal', barWidth: 6 },
  slow: { label: 'Slow', barWidth: 9 },
  delayed: { label: 'Delayed', barWidth: 12 },
  severe: { label: 'Severe', barWidth: 16 },
  nodata: { label: 'No data', barWidth: 2 },
};

/** Formats the time that `segment` loses: "+40 sec" or "+4 min". */
export function formatExtraTime(segment: HeatMapSegment): string {
  const extraSeconds = Math.round(getExtraSeconds(segment));
  return extraSeconds < 60 ? `+${extraSeconds} sec` : `+${Math.round(extraSeconds / 60)} min`;
}

function formatRunMinutes(seconds: number): string {
  return `${(seconds / 60).toFixed(1)} min`;
}

/** Formats the run times of `segment`: "Typical 2.0 min · Now 4.2 min". */
export function formatRunTimes({ band, performance }: HeatMapSegment): string {
  if (!performance) return 'Run times unavailable';
  const currentText =
    band === 'nodata' ? 'No train in the last 15 min' : `Now ${formatRunMinutes(performance.currentSeconds)}`;
  return `Typical ${formatRunMinutes(performance.typicalSeconds)} · ${currentText}`;
}
