import { DAY_MS, HOUR_MS, SERVICE_TIME_ZONE } from '@pylon/core';
import { DateTime } from 'luxon';

// Every date here is `YYYY-MM-DD`, so comparing two as strings compares them in time.
const DATE_FORMAT = 'yyyy-MM-dd';

/** Returns the Eastern calendar date at `time`. After midnight, trips of the previous date are still running. */
export function getServiceDate(time: number): string {
  return DateTime.fromMillis(time, { zone: SERVICE_TIME_ZONE }).toFormat(DATE_FORMAT);
}

/** Returns the instant from which GTFS counts times: noon minus 12 hours, which is not midnight when clocks change. */
export function getServiceDayStartTime(date: string): number {
  return DateTime.fromISO(`${date}T12:00`, { zone: SERVICE_TIME_ZONE }).toMillis() - 12 * HOUR_MS;
}

export function addDays(date: string, dayCount: number): string {
  return DateTime.fromISO(date, { zone: 'utc' }).plus({ days: dayCount }).toFormat(DATE_FORMAT);
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: string, endDate: string): string[] {
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: string): number {
  return DateTime.fromISO(date, { zone: 'utc' }).weekday;
}
