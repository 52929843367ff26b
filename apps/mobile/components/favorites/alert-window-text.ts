import { formatClockTime, type AlertWindow } from '@pylon/core';

/** Indexed like `AlertWindow.days`. */
export const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const DAY_SET_NAMES = new Map([
  ['Sun, Mon, Tue, Wed, Thu, Fri, Sat', 'Every day'],
  ['Mon, Tue, Wed, Thu, Fri', 'Weekdays'],
  ['Sun, Sat', 'Weekends'],
]);

/** Converts `HH:mm` to the instant that pickers and formatters take, on an Eastern day with no clock change. */
export function parseWindowTime(windowTime: string): number {
  return Date.parse(`2026-01-15T${windowTime}:00-05:00`);
}

/** The inverse of `parseWindowTime`. */
export function serializeWindowTime(time: number): string {
  return new Date(time - parseWindowTime('00:00')).toISOString().slice(11, 16);
}

function formatDays(days: number[]): string {
  const dayList = DAY_NAMES.filter((_, day) => days.includes(day))
    .map(name => name.slice(0, 3))
    .join(', ');
  return DAY_SET_NAMES.get(dayList) ?? dayList;
}

/** Formats `alertWindow` as "Weekdays, 7:00 AM – 9:30 AM". */
export function formatAlertWindow({ days, start, end }: AlertWindow): string {
  return `${formatDays(days)}, ${formatClockTime(parseWindowTime(start))} – ${formatClockTime(parseWindowTime(end))}`;
}
