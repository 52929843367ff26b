import { DAY_MS, formatClockTime, HOUR_MS, MINUTE_MS, SERVICE_TIME_ZONE } from '@pylon/core';
import { formatCount } from '@/utils/format-text';

const DAY_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: SERVICE_TIME_ZONE,
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});
const NUMERIC_DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: SERVICE_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Counts calendar days, so that the 23- and 25-hour days of daylight saving time count as one. */
function getEpochDay(time: number): number {
  const [month, day, year] = NUMERIC_DATE_FORMAT.format(time).split('/');
  return Date.parse(`${year}-${month}-${day}`) / DAY_MS;
}

/** Formats the Eastern calendar day of `time`: "Yesterday", "Today", "Tomorrow" or "Wed, Oct 28". */
export function formatDay(time: number, currentTime: number): string {
  return RELATIVE_DAY_NAMES.get(getEpochDay(time) - getEpochDay(currentTime)) ?? DAY_FORMAT.format(time);
}

/** Formats `time` as "3:04 PM" on the current day, and as "Tomorrow, 5:00 AM" on any other. */
export function formatDayAndTime(time: number, currentTime: number): string {
  const clockTime = formatClockTime(time);
  return getEpochDay(time) === getEpochDay(currentTime) ? clockTime : `${formatDay(time, currentTime)}, ${clockTime}`;
}

/** Formats `ageMs` in its largest whole unit: "just now", "2 min ago", "3 hr ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} hr ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}

/** Formats a duration, rounded to whole minutes: "14 min". */
export function formatMinutes(minutes: number): string {
  return `${Math.round(minutes)} min`;
}

/** Formats a duration for screen readers, which may not expand "min": "14 minutes". */
export function formatSpokenMinutes(minutes: number): string {
  return formatCount(Math.round(minutes), 'minute');
}

/** Says when service resumes. `firstTrainTime` is `null` if the timetable has no later train. */
export function formatFirstTrain(firstTrainTime: number | null, currentTime: number): string {
  if (firstTrainTime === null) return 'No later train is scheduled.';
  return `First train: ${formatDayAndTime(firstTrainTime, currentTime)}`;
}
