import { describe, expect, test } from 'vitest';
import { readServiceIdsByDate } from '../../gtfs/calendar';
import { openGtfsArchive } from '../../gtfs/gtfs-archive';
import { buildGtfsZip } from '../../test/gtfs-fixture';

const formatWeekdayCalendar = (startDate, endDate) =>
  'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date\n' +
  `weekday,1,1,1,1,1,0,0,${startDate},${endDate}`;

const formatFeedInfo = (startDate, endDate) => `feed_start_date,feed_end_date\n${startDate},${endDate}`;

const readCalendar = async tables => readServiceIdsByDate(await openGtfsArchive(await buildGtfsZip(tables)));

describe('readServiceIdsByDate', () => {
  test('runs a weekly service on its weekdays, both boundary dates included', async () => {
    expect(await readCalendar({ 'calendar.txt': formatWeekdayCalendar('20261023', '20261026') })).toEqual({
      '2026-10-23': ['weekday'],
      '2026-10-24': [],
      '2026-10-25': [],
      '2026-10-26': ['weekday'],
    });
  });

  test('applies the exceptions of a date', async () => {
    const serviceIdsByDate = await readCalendar({
      'calendar.txt': formatWeekdayCalendar('20261125', '20261126'),
      'calendar_dates.txt': 'service_id,date,exception_type\nweekday,20261126,2\nholiday,20261126,1',
    });
    expect(serviceIdsByDate).toEqual({ '2026-11-25': ['weekday'], '2026-11-26': ['holiday'] });
  });

  test('omits the dates outside the range in feed_info.txt', async () => {
    const serviceIdsByDate = await readCalendar({
      'calendar.txt': formatWeekdayCalendar('20260101', '20261231'),
      'feed_info.txt': formatFeedInfo('20261022', '20261023'),
    });
    expect(Object.keys(serviceIdsByDate)).toEqual(['2026-10-22', '2026-10-23']);
  });

  test('limits an open-ended calendar', async () => {
    const serviceIdsByDate = await readCalendar({ 'calendar.txt': formatWeekdayCalendar('20261022', '99991231') });
    expect(Object.keys(serviceIdsByDate)).toHaveLength(1000);
  });

  test.each([
    [formatFeedInfo('20261022', '20261021'), 'ends on 2026-10-21, before it starts on 2026-10-22'],
    [formatFeedInfo('20261022', '20261131'), 'feed_end_date: expected YYYYMMDD'],
  ])('rejects the feed_info.txt %j', async (feedInfo, message) => {
    const tables = { 'calendar.txt': formatWeekdayCalendar('20260101', '20261231'), 'feed_info.txt': feedInfo };
    await expect(readCalendar(tables)).rejects.toThrow(message);
  });

  test('rejects a feed without a calendar', async () => {
    await expect(readCalendar({})).rejects.toThrow('no rows in calendar.txt or calendar_dates.txt');
  });
});
