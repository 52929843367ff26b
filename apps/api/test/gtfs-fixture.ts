import { buffer } from 'node:stream/consumers';
import { lines, SEGMENT_MINUTES, stations } from '@pylon/core/test/network-fixture';
import { stringify } from 'csv-stringify/sync';
import { ZipFile } from 'yazl';
import { parseGtfs } from '../gtfs/parse-gtfs';
import { addDays, listDates } from '../gtfs/service-day';
import { ROUTE_IDS_BY_LINE_ID } from '../gtfs/wmata-ids';

/** CSV text by file name. An undefined table is left out of the zip. */
type GtfsTables = Record<string, string | undefined>;

interface FixtureTrip {
  lineId: string;
  stationIds: string[];
  direction?: 1 | 2;
  /** Seconds after the start of the service day; noon by default. */
  startSeconds?: number;
  serviceId?: string;
}

/** One trip an hour, all day, on every branch of the fixture network. */
const HOURLY_TRIPS: FixtureTrip[] = lines.flatMap(line =>
  line.stationOrder.flatMap(({ direction, stationIds }) =>
    Array.from({ length: 24 }, (_, hour) => ({ lineId: line.id, direction, stationIds, startSeconds: hour * 3600 }))
  )
);

/**
 * Builds a feed of the fixture network in WMATA's format, valid for `dayCount` days from `startDate`.
 * The service `daily` runs on each of them. The trip at index 0 has the `trip_id` `1000_1`, the next `1001_1`.
 */
export function buildGtfsTables({ startDate = '2026-10-22', dayCount = 10, trips = HOURLY_TRIPS } = {}): GtfsTables {
  const dates = listDates(startDate, addDays(startDate, dayCount - 1)).map(date => date.replaceAll('-', ''));
  return {
    'feed_info.txt': formatCsv([{ feed_start_date: dates[0], feed_end_date: dates.at(-1) }]),
    'calendar_dates.txt': formatCsv(dates.map(date => ({ service_id: 'daily', date, exception_type: 1 }))),
    'routes.txt': formatCsv(
      lines.map(({ id, color }) => ({
        route_id: ROUTE_IDS_BY_LINE_ID.get(id),
        route_type: 1,
        route_color: color.slice(1),
      }))
    ),
    'stops.txt': formatCsv(listStopRows()),
    'trips.txt': formatCsv(
      trips.map(({ lineId, direction = 1, serviceId = 'daily' }, tripIndex) => ({
        route_id: ROUTE_IDS_BY_LINE_ID.get(lineId) ?? lineId,
        service_id: serviceId,
        trip_id: getTripId(tripIndex),
        direction_id: direction - 1,
        train_id: 100 + tripIndex,
      }))
    ),
    'stop_times.txt': formatCsv(trips.flatMap(listStopTimeRows)),
  };
}

export function buildGtfsZip(tables: GtfsTables, { compress = true } = {}): Promise<Buffer> {
  const zipFile = new ZipFile();
  for (const [fileName, text] of Object.entries(tables)) {
    // A fixed modification time makes equal tables give equal bytes, and so the same dataset version.
    if (text !== undefined) zipFile.addBuffer(Buffer.from(text), fileName, { compress, mtime: new Date(2026, 0) });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export async function importGtfsTables(tables: GtfsTables) {
  return parseGtfs(await buildGtfsZip(tables));
}

function listStopRows() {
  const parentStations = new Map(stations.map(station => [station.platformGroup, station]));
  return [
    ...[...parentStations.values()].map(({ platformGroup, name, lat, lon }) => ({
      stop_id: `STN_${platformGroup}`,
      stop_name: name,
      stop_lat: lat,
      stop_lon: lon,
      parent_station: '',
    })),
    ...stations.map(({ id, platformGroup }) => ({ stop_id: `PF_${id}_C`, parent_station: `STN_${platformGroup}` })),
  ];
}

function listStopTimeRows({ stationIds, startSeconds = 12 * 3600 }: FixtureTrip, tripIndex: number) {
  return stationIds.map((stationId, stopIndex) => {
    const time = formatGtfsTime(startSeconds + stopIndex * SEGMENT_MINUTES * 60);
    return {
      trip_id: getTripId(tripIndex),
      arrival_time: time,
      departure_time: time,
      stop_id: `PF_${stationId}_C`,
      stop_sequence: stopIndex + 1,
    };
  });
}

function formatGtfsTime(seconds: number) {
  const parts = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}

function getTripId(tripIndex: number) {
  return `${1000 + tripIndex}_1`;
}

function formatCsv(rows: object[]) {
  return stringify(rows, { header: true });
}
