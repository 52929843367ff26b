import { alertSchema, outageSchema } from '@pylon/core';
import { network } from '@pylon/core/test/network-fixture';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseIncidents } from '../../feeds/parse-incidents';
import { parseOutages } from '../../feeds/parse-outages';
import { parseStandardRoutes } from '../../feeds/parse-standard-routes';
import { parseTrainPositions } from '../../feeds/parse-train-positions';
import { parseTripUpdates } from '../../feeds/parse-trip-updates';
import { deriveAlert } from '../../incidents/derive-alert';
import {
  buildElevatorIncidentRow,
  buildIncidentRow,
  buildTrainPositionRow,
  encodeJson,
  encodeTripUpdates,
  listStandardRouteRows,
} from '../../test/wmata-fixtures';

const PARAMETERS = { seed: 1976, numRuns: 200 };

const EXTREME_TIMESTAMPS = ['0000-01-01T00:00:00+23:59', '0001-01-01T00:00:00', '9999-12-31T23:59:59'];

const fieldValues = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(undefined, ...EXTREME_TIMESTAMPS)
);

/** Generates lists of arbitrary values and of copies of `validRow` with one field replaced. */
function generateCorruptRows(validRow) {
  const corruptRow = fc
    .tuple(fc.constantFrom(...Object.keys(validRow)), fieldValues)
    .map(([key, value]) => ({ ...validRow, [key]: value }));
  return fc.array(fc.oneof(corruptRow, fieldValues));
}

describe.each([
  { rootKey: 'TrainPositions', parseBody: parseTrainPositions, validRow: buildTrainPositionRow() },
  { rootKey: 'Incidents', parseBody: parseIncidents, validRow: buildIncidentRow() },
  { rootKey: 'ElevatorIncidents', parseBody: parseOutages, validRow: buildElevatorIncidentRow() },
  { rootKey: 'StandardRoutes', parseBody: parseStandardRoutes, validRow: listStandardRouteRows()[0] },
])('the $rootKey parser', ({ rootKey, parseBody, validRow }) => {
  const parseRows = rows => parseBody(encodeJson({ [rootKey]: rows }));

  test('keeps or counts every row', () => {
    const property = fc.property(generateCorruptRows(validRow), corruptRows => {
      const { rows, droppedRowCount } = parseRows(corruptRows);
      expect(rows.length + droppedRowCount).toBe(corruptRows.length);
    });
    fc.assert(property, PARAMETERS);
  });

  test('reads a valid row the same after any corrupt rows', () => {
    const property = fc.property(generateCorruptRows(validRow), corruptRows => {
      expect(parseRows([...corruptRows, validRow]).rows.at(-1)).toEqual(parseRows([validRow]).rows[0]);
    });
    fc.assert(property, PARAMETERS);
  });
});

describe('rows that survive corruption', () => {
  test('are outages that the app accepts', () => {
    const property = fc.property(generateCorruptRows(buildElevatorIncidentRow()), ElevatorIncidents => {
      const { rows } = parseOutages(encodeJson({ ElevatorIncidents }));
      expect(outageSchema.array().parse(rows)).toEqual(rows);
    });
    fc.assert(property, PARAMETERS);
  });

  test('give alerts that the app accepts', () => {
    const property = fc.property(generateCorruptRows(buildIncidentRow()), Incidents => {
      const alerts = parseIncidents(encodeJson({ Incidents })).rows.map(incident => deriveAlert(incident, network));
      expect(alertSchema.array().parse(alerts)).toEqual(alerts);
    });
    fc.assert(property, PARAMETERS);
  });
});

describe('the trip updates parser', () => {
  test('reads a message with any byte replaced, or names the format in its error', () => {
    const body = encodeTripUpdates([
      { trip: { tripId: '1000_1', routeId: 'RED' }, stopTimeUpdate: [{ stopId: 'PF_A01_1', arrival: { time: 600 } }] },
    ]);
    const property = fc.property(fc.nat(body.length - 1), fc.nat(255), (index, byte) => {
      try {
        parseTripUpdates(Buffer.from(body.with(index, byte)), 0);
      } catch (error) {
        expect(error.message).toContain('is not valid GTFS-Realtime');
      }
    });
    fc.assert(property, PARAMETERS);
  });
});
