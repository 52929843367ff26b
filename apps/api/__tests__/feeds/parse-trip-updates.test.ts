import gtfsRealtime from 'gtfs-realtime-bindings';
import { describe, expect, test } from 'vitest';
import { parseTripUpdates } from '../../feeds/parse-trip-updates';
import { encodeTripUpdates } from '../../test/wmata-fixtures';

const TRIP = { tripId: '1000_7', routeId: 'RED', directionId: 0, startTime: '08:00:00' };

const FETCH_TIME = Date.parse('2026-10-23T12:00:00Z');

const parseUpdates = (...updates) =>
  parseTripUpdates(encodeTripUpdates(updates.map(update => ({ trip: TRIP, ...update }))), FETCH_TIME);
const parseUpdate = update => parseUpdates(update).rows[0];
const parseStops = (...stopTimeUpdate) => parseUpdate({ stopTimeUpdate }).stopTimeUpdates;

describe('parseTripUpdates', () => {
  test('reads every field of an update', () => {
    const stopTimeUpdate = [{ stopId: 'PF_A15_C', departure: { time: 1_792_780_000 } }];
    expect(parseUpdate({ vehicle: { id: '042' }, stopTimeUpdate })).toEqual({
      tripId: '1000_7',
      scheduledTripId: '1000',
      lineId: 'RD',
      direction: 1,
      operatorTrainId: '042',
      isCancelled: false,
      stopTimeUpdates: [{ stationId: 'A15', time: 1_792_780_000_000, isSkipped: false }],
    });
  });

  test('rejects a message that was generated over 5 min ago', () => {
    const parseMessage = ageSeconds =>
      parseTripUpdates(encodeTripUpdates([], FETCH_TIME / 1000 - ageSeconds), FETCH_TIME);
    expect(parseMessage(300).rows).toEqual([]);
    expect(() => parseMessage(301)).toThrow('generated 301 s ago');
  });

  test('reads an absent direction_id as unknown, not as 0', () => {
    expect(parseUpdate({ trip: { ...TRIP, directionId: undefined } }).direction).toBeNull();
  });

  test('reads a placeholder vehicle id as no train', () => {
    expect(parseUpdate({ vehicle: { id: 'A1528800' } }).operatorTrainId).toBeNull();
  });

  test('reads a CANCELED trip as cancelled', () => {
    expect(parseUpdate({ trip: { ...TRIP, scheduleRelationship: 'CANCELED' } }).isCancelled).toBe(true);
  });

  test('reads a DELETED trip as cancelled', () => {
    const entity = [{ id: '0', tripUpdate: { trip: { ...TRIP, scheduleRelationship: 7 } } }];
    const writer = gtfsRealtime.transit_realtime.FeedMessage.encode({ header: { gtfsRealtimeVersion: '2.0' }, entity });
    expect(parseTripUpdates(Buffer.from(writer.finish()), FETCH_TIME).rows).toMatchObject([{ isCancelled: true }]);
  });

  test.each(['ADDED', 'DUPLICATED'])('keeps a trip that is %s apart from its timetable trip', scheduleRelationship => {
    const { rows } = parseUpdates({}, { trip: { ...TRIP, scheduleRelationship } });
    expect(rows.map(update => update.scheduledTripId)).toEqual(['1000', '1000+08:00:00']);
  });

  test('identifies a DUPLICATED trip by the start time in its properties', () => {
    const trip = { ...TRIP, scheduleRelationship: 'DUPLICATED' };
    expect(parseUpdate({ trip, tripProperties: { startTime: '08:04:00' } }).scheduledTripId).toBe('1000+08:04:00');
  });

  test('keeps the update with a train when a trip is repeated', () => {
    expect(parseUpdates({}, { vehicle: { id: '042' } }, {}).rows).toMatchObject([{ operatorTrainId: '042' }]);
  });

  test('omits a non-revenue trip without counting it as malformed', () => {
    expect(parseUpdates({ trip: { ...TRIP, routeId: 'NR' } })).toEqual({ rows: [], droppedRowCount: 0 });
  });

  test.each([
    ['an unknown route', { trip: { tripId: '2000_7', routeId: 'PINK' } }],
    ['no trip_id', { trip: { routeId: 'RED' } }],
    ['a stop that is not a platform', { stopTimeUpdate: [{ stopId: '4697' }] }],
  ])('drops and counts an update with %s', (_, update) => {
    expect(parseUpdates(update, {})).toMatchObject({ rows: [{ tripId: '1000_7' }], droppedRowCount: 1 });
  });

  test('takes the departure at the first stop and the arrival at the others', () => {
    const stops = parseStops(
      { stopId: 'PF_A15_C', arrival: { time: 100 }, departure: { time: 400 } },
      { stopId: 'PF_A12_C', arrival: { time: 600 }, departure: { time: 630 } }
    );
    expect(stops.map(stop => stop.time)).toEqual([400_000, 600_000]);
  });

  test('gives a skipped stop no time', () => {
    expect(parseStops({ stopId: 'PF_A12_C', arrival: { time: 600 }, scheduleRelationship: 'SKIPPED' })).toEqual([
      { stationId: 'A12', time: null, isSkipped: true },
    ]);
  });

  test.each([{ arrival: { time: 0 } }, { arrival: { time: 600 }, scheduleRelationship: 'NO_DATA' }])(
    'reads the time of a stop with %j as unknown',
    fields => {
      expect(parseStops({ stopId: 'PF_A12_C', ...fields })).toMatchObject([{ time: null, isSkipped: false }]);
    }
  );
});
