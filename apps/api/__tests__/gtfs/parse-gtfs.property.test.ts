import { lineSchema, stationSchema, timetableSchema } from '@pylon/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import * as z from 'zod';
import { GtfsError } from '../../gtfs/gtfs-error';
import { buildTimetable } from '../../gtfs/timetable';
import { buildGtfsTables, importGtfsTables } from '../../test/gtfs-fixture';

const TABLES = buildGtfsTables({ dayCount: 2, trips: [{ lineId: 'RD', stationIds: ['A03', 'A02', 'A01'] }] });

const servedDataSchema = z.object({
  stations: stationSchema.array(),
  lines: lineSchema.array(),
  timetable: timetableSchema,
});

const fieldValues = fc.oneof(
  fc.string(),
  fc.integer().map(String),
  fc.constantFrom('', '0', '99:59:59', '00000101', '99991231')
);

function replaceField(csv, rowIndex, columnIndex, value) {
  const rows = csv
    .trim()
    .split('\n')
    .map(line => line.split(','));
  const row = rows[rowIndex % rows.length];
  row[columnIndex % row.length] = value;
  return rows.join('\n');
}

describe('parseGtfs', () => {
  test.each(Object.keys(TABLES))('gives valid data or a GtfsError when any field of %s is replaced', async fileName => {
    const property = fc.asyncProperty(fc.nat(), fc.nat(), fieldValues, async (rowIndex, columnIndex, value) => {
      const tables = { ...TABLES, [fileName]: replaceField(TABLES[fileName], rowIndex, columnIndex, value) };
      const result = await importGtfsTables(tables).then(
        gtfs => ({ ...gtfs, timetable: buildTimetable(gtfs, Date.parse('2026-10-22T12:00:00Z')) }),
        error => error
      );
      expect(result).toBeOneOf([expect.schemaMatching(servedDataSchema), expect.any(GtfsError)]);
    });
    await fc.assert(property, { seed: 1976, numRuns: 25 });
  });
});
