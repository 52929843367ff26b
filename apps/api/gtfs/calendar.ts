import { getElement, groupBy } from '@pylon/core';
import * as z from 'zod';
import { readRows, type GtfsArchive } from './gtfs-archive';
import { GtfsError } from './gtfs-error';
import { addDays, getIsoWeekday, listDates } from './service-day';

/** Bounds the work for an open-ended calendar. WMATA's feeds are valid for about 10 days. */
const MAX_VALID_DAY_COUNT = 1000;

const SERVICE_ADDED = '1';
const SERVICE_REMOVED = '2';

const WEEKDAY_COLUMNS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

const dateSchema = z
  .string()
  .transform(date => date.replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3'))
  .pipe(z.iso.date('expected YYYYMMDD'));

const CALENDAR_TABLE = {
  fileName: 'calendar.txt',
  isRequired: false,
  rowSchema: z.object({
    service_id: z.string(),
    monday: z.stringbool(),
    tuesday: z.stringbool(),
    wednesday: z.stringbool(),
    thursday: z.stringbool(),
    friday: z.stringbool(),
    saturday: z.stringbool(),
    sunday: z.stringbool(),
    start_date: dateSchema,
    end_date: dateSchema,
  }),
};
type WeeklyService = z.output<typeof CALENDAR_TABLE.rowSchema>;

const CALENDAR_DATES_TABLE = {
  fileName: 'calendar_dates.txt',
  isRequired: false,
  rowSchema: z.object({
    service_id: z.string(),
    date: dateSchema,
    exception_type: z.enum([SERVICE_ADDED, SERVICE_REMOVED]),
  }),
};
type ServiceException = z.output<typeof CALENDAR_DATES_TABLE.rowSchema>;

const FEED_INFO_TABLE = {
  fileName: 'feed_info.txt',
  isRequired: false,
  rowSchema: z.object({ feed_start_date: dateSchema.optional(), feed_end_date: dateSchema.optional() }),
};

/**
 * Reads the services of each date on which the feed is valid.
 * WMATA's calendar runs months past `feed_end_date` with services missing, so those dates are left out.
 */
export async function readServiceIdsByDate(archive: GtfsArchive): Promise<Record<string, string[]>> {
  const weeklyServices = await readRows(archive, CALENDAR_TABLE);
  const exceptionsByDate = groupBy(await readRows(archive, CALENDAR_DATES_TABLE), exception => exception.date);
  const [feedInfo] = await readRows(archive, FEED_INFO_TABLE);

  const boundaryDates = weeklyServices.flatMap(service => [service.start_date, service.end_date]);
  const calendarDates = [...boundaryDates, ...exceptionsByDate.keys()].sort();
  if (calendarDates.length === 0) throw new GtfsError('GTFS zip has no rows in calendar.txt or calendar_dates.txt');

  const startDate = feedInfo?.feed_start_date ?? getElement(calendarDates, 0);
  const endDate = feedInfo?.feed_end_date ?? getElement(calendarDates, -1);
  if (endDate < startDate) throw new GtfsError(`GTFS feed ends on ${endDate}, before it starts on ${startDate}`);
  const maxEndDate = addDays(startDate, MAX_VALID_DAY_COUNT - 1);
  const validDates = listDates(startDate, endDate < maxEndDate ? endDate : maxEndDate);
  return Object.fromEntries(
    validDates.map(date => [date, listServiceIds(date, weeklyServices, exceptionsByDate.get(date) ?? [])])
  );
}

function listServiceIds(date: string, weeklyServices: WeeklyService[], exceptions: ServiceException[]): string[] {
  const weekdayColumn = getElement(WEEKDAY_COLUMNS, getIsoWeekday(date) - 1);
  const serviceIds = new Set(
    weeklyServices
      .filter(service => service[weekdayColumn] && service.start_date <= date && date <= service.end_date)
      .map(service => service.service_id)
  );
  for (const exception of exceptions) {
    if (exception.exception_type === SERVICE_ADDED) serviceIds.add(exception.service_id);
    else serviceIds.delete(exception.service_id);
  }
  return [...serviceIds].sort();
}
