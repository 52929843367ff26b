import { readFile } from 'node:fs/promises';
import { buildNetwork } from '@pylon/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildSimulatedGtfs } from '../../dev/simulation/simulated-gtfs';
import { parseIncidents } from '../../feeds/parse-incidents';
import { deriveAlert } from '../../incidents/derive-alert';
import { getWmataDataPath, hasWmataData } from '../../test/wmata-data';
import { encodeJson } from '../../test/wmata-fixtures';

// Model-labelled, by index in the file. Every other text is a delay and applies to its whole lines.
const SUSPENSION_INDEXES = [1, 43, 63];
const RECOVERY_INDEXES = [7, 26, 33, 41, 42, 132, 133, 135, 145, 146, 151];
const NOTICE_INDEXES = [2, 57, 58, 85, 86, 100, 101, 118, 119, 120, 121, 152, 153];
const STATION_IDS_BY_INDEX = {
  2: 'D11 D12 D13',
  58: 'F05',
  85: 'F05',
  86: 'F05',
  100: 'D02',
  118: 'E09 E10',
  119: 'K01',
  120: 'K01',
  121: 'K01',
  149: 'C06 C07',
  151: 'C06',
  152: 'C02',
  153: 'C02',
};

describe.skipIf(!hasWmataData)("WMATA's incident texts of March 2026", () => {
  let alerts;
  beforeAll(async () => {
    // The simulation has the real station names, and loads faster than the real GTFS.
    const { stations, lines } = buildSimulatedGtfs(Date.parse('2026-03-10T12:00:00Z'));
    const network = buildNetwork(stations, lines);
    const Incidents = JSON.parse(await readFile(getWmataDataPath('incident-texts-2026-03.json'), 'utf8'));
    alerts = parseIncidents(encodeJson({ Incidents })).rows.map(incident => deriveAlert(incident, network));
  });

  test('all give an alert with lines', () => {
    expect(alerts.filter(alert => alert.lineIds.length > 0)).toHaveLength(155);
  });

  test.each([
    ['suspension', SUSPENSION_INDEXES],
    ['info', [...RECOVERY_INDEXES, ...NOTICE_INDEXES]],
  ])('have the severity %s as labelled', (severity, expectedIndexes) => {
    const indexes = alerts.flatMap((alert, index) => (alert.severity === severity ? [index] : []));
    expect(new Set(indexes)).toEqual(new Set(expectedIndexes));
  });

  test('have the stations as labelled', () => {
    const entries = alerts.map((alert, index) => [index, alert.stationIds.toSorted().join(' ')]);
    expect(Object.fromEntries(entries.filter(([, stationIds]) => stationIds))).toEqual(STATION_IDS_BY_INDEX);
  });

  test('reach riders without mojibake', () => {
    expect(alerts.filter(alert => /[âÂ]/.test(alert.text))).toEqual([]);
  });
});
