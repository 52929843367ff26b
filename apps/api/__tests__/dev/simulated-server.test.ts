import { SECOND_MS } from '@pylon/core';
import { afterAll, expect, test } from 'vitest';
import { startSimulatedServer } from '../../dev/simulated-server';

const server = await startSimulatedServer(Date.parse('2027-01-06T08:00:00-05:00'));
afterAll(server.close);
const initialSegments = await (await fetch(`${server.url}/segments`)).json();

async function listTrainFields(field) {
  const trains = await (await fetch(`${server.url}/trains`)).json();
  return trains.map(train => train[field]);
}

test('runs trains on all six lines', async () => {
  expect(new Set(await listTrainFields('lineId'))).toEqual(new Set(['RD', 'OR', 'BL', 'GR', 'YL', 'SV']));
});

test('has data for every segment at start-up', () => {
  expect(initialSegments.map(segment => segment.band)).not.toContain('nodata');
});

test('shows the delay that the alert announces', () => {
  const expectedSegment = expect.objectContaining({ fromStationId: 'A03', toStationId: 'A02', band: 'severe' });
  expect(initialSegments).toContainEqual(expectedSegment);
});

test('moves the trains when the clock advances', async () => {
  const nextStationIds = await listTrainFields('nextStationId');
  await server.advanceTime(30 * SECOND_MS);
  expect(await listTrainFields('nextStationId')).not.toEqual(nextStationIds);
});

test('lets the browser preview read responses and their times', async () => {
  const { headers } = await fetch(`${server.url}/trains`, { method: 'HEAD' });
  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Expose-Headers')).toMatch(/Date.*Feed-Observed-At/);
});
