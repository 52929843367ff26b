import { describe, expect, test } from 'vitest';
import { parseStandardRoutes } from '../../feeds/parse-standard-routes';
import { encodeJson } from '../../test/wmata-fixtures';

/** Each circuit is `[SeqNum, CircuitId, StationCode]`. */
function parseRoute(...circuits) {
  const TrackCircuits = circuits.map(([SeqNum, CircuitId, StationCode = null]) => ({ SeqNum, CircuitId, StationCode }));
  return parseStandardRoutes(encodeJson({ StandardRoutes: [{ LineCode: 'BL', TrackNum: 1, TrackCircuits }] }));
}

const listCircuitIds = ({ rows }) => rows[0].circuits.map(circuit => circuit.circuitId);
const listStationIds = ({ rows }) => rows[0].circuits.map(circuit => circuit.stationId);

describe('parseStandardRoutes', () => {
  test('sorts circuits by SeqNum', () => {
    expect(listCircuitIds(parseRoute([10, 7], [0, 9], [2, 8]))).toEqual([9, 8, 7]);
  });

  test('lists a repeated circuit once, with its station', () => {
    expect(listStationIds(parseRoute([0, 7, 'C12'], [1, 7], [2, 8]))).toEqual(['C12', null]);
  });

  test('labels the platform of Potomac Yard', () => {
    expect(listStationIds(parseRoute([0, 7, 'C12'], [1, 3493]))).toEqual(['C12', 'C11']);
  });

  test("prefers the feed's own label of Potomac Yard", () => {
    expect(listStationIds(parseRoute([0, 3493], [1, 3494, 'C11']))).toEqual([null, 'C11']);
  });

  test('drops and counts a route with a malformed circuit', () => {
    expect(parseRoute([0, 7], [1, null], [2, 9])).toEqual({ rows: [], droppedRowCount: 1 });
  });
});
