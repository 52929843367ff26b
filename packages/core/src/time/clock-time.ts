import { SERVICE_TIME_ZONE } from './instants';

const CLOCK_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: SERVICE_TIME_ZONE,
  hour: 'numeric',
  minute: '2-digit',
});

/** Formats `time` in Eastern time: "3:04 PM". */
export function formatClockTime(time: number): string {
  return CLOCK_FORMAT.format(time);
}
