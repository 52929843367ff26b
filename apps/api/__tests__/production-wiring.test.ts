import { predictionSchema, trainPositionSchema } from '@pylon/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { startRecordedDeployment } from '../test/recorded-deployment';
import { hasWmataData } from '../test/wmata-data';

describe.skipIf(!hasWmataData)('after the first 10 polls of the afternoon recording, the server', () => {
  let server;

  beforeAll(async () => {
    const deployment = await startRecordedDeployment();
    for (const pollTime of deployment.pollTimes.slice(0, 10)) await deployment.stepToPoll(pollTime);
    server = deployment.server;
    return deployment.close;
  });

  async function listEndStationIds(lineId) {
    const { stationOrder } = (await server.getJson('/lines')).find(line => line.id === lineId);
    return stationOrder.filter(order => order.direction === 1).map(order => order.stationIds.at(-1));
  }

  test('serves 102 station codes in 98 groups', async () => {
    const stations = await server.getJson('/stations');
    expect(stations).toHaveLength(102);
    expect(new Set(stations.map(station => station.platformGroup)).size).toBe(98);
  });

  test('runs Silver to Downtown Largo and to New Carrollton', async () => {
    expect((await listEndStationIds('SV')).sort()).toEqual(['D13', 'G05']);
  });

  test('runs Yellow to Greenbelt', async () => {
    expect(await listEndStationIds('YL')).toContain('E10');
  });

  test.each(['RD', 'OR', 'BL', 'GR', 'YL', 'SV'])('tracks %s trains in both directions', async lineId => {
    const trains = trainPositionSchema.array().parse(await server.getJson(`/trains?lineId=${lineId}`));
    expect(new Set(trains.map(train => train.direction))).toEqual(new Set([1, 2]));
  });

  test('predicts live trains at Potomac Yard in both directions', async () => {
    const predictions = predictionSchema.array().parse(await server.getJson('/predictions?stationId=C11'));
    const livePredictions = predictions.filter(prediction => prediction.kind === 'live');
    expect(new Set(livePredictions.map(prediction => prediction.direction))).toEqual(new Set([1, 2]));
  });

  test('has scored its own predictions', async () => {
    expect(await server.getMetrics()).toMatch(/^pylon_prediction_error_seconds_count\{predictor="pylon".*\} [1-9]/m);
  });

  test('has had no failed poll', () => {
    expect(server.listLogEntries().filter(entry => entry.msg === 'Poll failed')).toEqual([]);
  });
});
