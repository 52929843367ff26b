import { describe, expect, test } from 'vitest';
import { parseOutages } from '../../feeds/parse-outages';
import { buildElevatorIncidentRow, encodeJson } from '../../test/wmata-fixtures';

const parseRows = (...rowOverrides) =>
  parseOutages(encodeJson({ ElevatorIncidents: rowOverrides.map(buildElevatorIncidentRow) }));

describe('parseOutages', () => {
  test('reads every field of a row', () => {
    expect(parseRows({}).rows).toEqual([
      {
        id: 'elevator-A03X01',
        stationId: 'A03',
        unitType: 'elevator',
        location: 'Elevator between street and mezzanine',
        since: '2026-10-20T10:00:00Z',
        estimatedReturn: '2026-10-31T03:59:59Z',
      },
    ]);
  });

  test('gives different ids to an elevator and an escalator with one UnitName', () => {
    const { rows } = parseRows({ UnitType: 'ELEVATOR' }, { UnitType: 'ESCALATOR' });
    expect(rows.map(outage => outage.id)).toEqual(['elevator-A03X01', 'escalator-A03X01']);
  });

  test('keeps an outage whose return date is malformed', () => {
    expect(parseRows({ EstimatedReturnToService: 'soon' }).rows).toMatchObject([{ estimatedReturn: null }]);
  });

  test.each([{ UnitName: '' }, { UnitType: 'STAIRS' }, { StationCode: 'Dupont' }, { DateOutOfServ: null }])(
    'drops and counts a row with %o',
    overrides => {
      expect(parseRows(overrides, { StationCode: 'B03' })).toMatchObject({
        rows: [{ stationId: 'B03' }],
        droppedRowCount: 1,
      });
    }
  );
});
