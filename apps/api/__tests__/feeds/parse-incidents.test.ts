import { describe, expect, test } from 'vitest';
import { parseIncidents } from '../../feeds/parse-incidents';
import { buildIncidentRow, encodeJson } from '../../test/wmata-fixtures';

const parseRows = (...rows) => parseIncidents(encodeJson({ Incidents: rows }));
const parseRow = overrides => parseRows(buildIncidentRow(overrides)).rows[0];

describe('parseIncidents', () => {
  test.each([
    ['OR; SV;', ['OR', 'SV']],
    ['rd', ['RD']],
    ['YL; YLRP;', ['YL']],
    ['PK; GR;', ['GR']],
    [null, []],
  ])('reads LinesAffected %j', (LinesAffected, lineIds) => {
    expect(parseRow({ LinesAffected }).lineIds).toEqual(lineIds);
  });

  test.each([
    ['2026-07-01T09:30:00', '2026-07-01T13:30:00Z'],
    ['2026-12-01T09:30:00', '2026-12-01T14:30:00Z'],
  ])('reads %s as Eastern time', (DateUpdated, expectedAt) => {
    expect(parseRow({ DateUpdated }).updateTime).toBe(Date.parse(expectedAt));
  });

  test('repairs mojibake in the description', () => {
    const { description } = parseRow({ Description: 'Lâ€™Enfant Plaza â€“ follow the â€œExitâ€\u009d signs' });
    expect(description).toBe('L’Enfant Plaza – follow the “Exit” signs');
  });

  test('keeps accented text that is not mojibake', () => {
    expect(parseRow({ Description: 'Château – Âme café' }).description).toBe('Château – Âme café');
  });

  test.each([{ IncidentID: null }, { Description: ' ' }, { DateUpdated: '10/11/2026' }])(
    'drops and counts a row with %o',
    overrides => {
      expect(parseRows(buildIncidentRow(overrides), buildIncidentRow({ IncidentID: 'valid' }))).toMatchObject({
        rows: [{ id: 'valid' }],
        droppedRowCount: 1,
      });
    }
  );
});
