import type { AlertWindow } from '../schemas/trip';
import { SERVICE_TIME_ZONE } from '../time/instants';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const WEEKDAY_FORMAT = new Intl.DateTimeFormat('en-US', { timeZone: SERVICE_TIME_ZONE, weekday: 'short' });

/** Gives `HH:mm`, which compares correctly as text. */
const HOUR_MINUTE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: SERVICE_TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** A window whose `end` is not after its `start` runs into the next day. */
export function isInAlertWindow({ days, start, end }: AlertWindow, time: number): boolean {
  const day = WEEKDAY_NAMES.indexOf(WEEKDAY_FORMAT.format(time));
  // Hermes on Android can format the first hour of the day as 24.
  const clockTime = HOUR_MINUTE_FORMAT.format(time).replace(/^24/, '00');
  const hasStartedToday = days.includes(day) && clockTime >= start;
  if (start < end) return hasStartedToday && clockTime < end;

  const previousDay = (day + WEEKDAY_NAMES.length - 1) % WEEKDAY_NAMES.length;
  return hasStartedToday || (days.includes(previousDay) && clockTime < end);
}
