import { describe, expect, test } from 'vitest';
import { parseTrainPositions } from '../../feeds/parse-train-positions';
import { buildTrainPositionRow, encodeJson } from '../../test/wmata-fixtures';

const parseRows = (...rows) => parseTrainPositions(encodeJson({ TrainPositions: rows }));
const parseRow = overrides => parseRows(buildTrainPositionRow(overrides)).rows[0];

describe('parseTrainPositions', () => {
  test('reads every field of a row', () => {
    expect(parseRow({ CircuitId: 1992 })).toEqual({
      operatorTrainId: '042',
      trainNumber: '107',
      carCount: 8,
      direction: 1,
      circuitId: 1992,
      destinationStationId: 'B11',
      lineId: 'RD',
      isRushHourPlus: false,
      secondsAtLocation: 5,
      serviceType: 'normal',
    });
  });

  test('reads the line code YLRP as a Rush Hour Plus train of the Yellow Line', () => {
    expect(parseRow({ LineCode: 'YLRP' })).toMatchObject({ lineId: 'YL', isRushHourPlus: true });
  });

  test('ignores letter case and spaces in codes', () => {
    expect(parseRow({ LineCode: ' rd', DestinationStationCode: 'b11 ', ServiceType: 'NORMAL' })).toEqual(parseRow({}));
  });

  test('ignores a byte order mark', () => {
    expect(parseTrainPositions(Buffer.from('\ufeff{"TrainPositions":[]}'))).toEqual({ rows: [], droppedRowCount: 0 });
  });

  test.each([
    ['Special', 'special'],
    ['NoPassengers', 'noPassengers'],
    ['Charter', 'unknown'],
  ])('reads the service type %s as %s', (ServiceType, serviceType) => {
    expect(parseRow({ ServiceType }).serviceType).toBe(serviceType);
  });

  test.each([
    [{ LineCode: 'PK' }, { lineId: null }],
    [{ DestinationStationCode: '' }, { destinationStationId: null }],
    [{ CarCount: '-' }, { carCount: 0 }],
  ])('keeps a train with %o', (overrides, expected) => {
    expect(parseRow(overrides)).toMatchObject(expected);
  });

  test.each([{ TrainId: '' }, { DirectionNum: 0 }, { CircuitId: null }, { SecondsAtLocation: -1 }])(
    'drops and counts a row with %o',
    overrides => {
      expect(parseRows(buildTrainPositionRow(overrides), buildTrainPositionRow({ TrainId: '007' }))).toMatchObject({
        rows: [{ operatorTrainId: '007' }],
        droppedRowCount: 1,
      });
    }
  );

  test('rejects a body without the TrainPositions array', () => {
    expect(() => parseTrainPositions(encodeJson({ Message: 'Bad request' }))).toThrow('no TrainPositions array');
  });
});
