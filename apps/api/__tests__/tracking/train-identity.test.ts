import { describe, expect, test } from 'vitest';
import { buildReport } from '../../test/minimal-network';
import { createTestEngine } from '../../test/test-engine';

function startTrain(position, overrides = {}) {
  const engine = createTestEngine();
  const [{ trainId }] = engine.applyReports(0, buildReport(position, overrides)).trains;
  return { ...engine, trainId };
}

describe('a run keeps its id', () => {
  test('when the TrainId changes', () => {
    const { applyReports, trainId } = startTrain('B');
    const forecast = applyReports(60, buildReport('BC2', { operatorTrainId: '002', trainNumber: '001' }));
    expect(forecast.trains).toMatchObject([{ trainId, nextStationId: 'C' }]);
    expect(forecast.operatorTrainIds).toEqual({ [trainId]: '002' });
  });

  test('when it is reported under two TrainIds and the first then vanishes', () => {
    const { applyReports, trainId } = startTrain('B');
    const duplicate = { operatorTrainId: '002', trainNumber: '001' };
    expect(applyReports(60, buildReport('BC1', duplicate), buildReport('BC2')).trains).toMatchObject([{ trainId }]);
    expect(applyReports(120, buildReport('C', duplicate)).trains).toMatchObject([{ trainId, secondsToNext: 0 }]);
  });

  test('when it reappears after a gap', () => {
    const { applyReports, trainId } = startTrain('B');
    applyReports(60);
    expect(applyReports(120, buildReport('C')).trains).toMatchObject([{ trainId }]);
  });

  test('when its direction is wrong while it moves on', () => {
    const { applyReports, trainId } = startTrain('B');
    const { trains } = applyReports(60, { ...buildReport('BC2'), direction: 2 });
    expect(trains).toMatchObject([{ trainId, direction: 1, nextStationId: 'C' }]);
  });

  test('when its direction flips as it is reported one circuit back', () => {
    const { applyReports, trainId } = startTrain('EF1');
    const { trains } = applyReports(5, { ...buildReport('E'), direction: 2 });
    expect(trains).toMatchObject([{ trainId, direction: 1, nextStationId: 'E' }]);
  });

  test('when its direction flips beside the last platform, which counts as its arrival', () => {
    const { applyReports, trainId } = startTrain('EF2');
    const { trains } = applyReports(45, { ...buildReport('EF5'), direction: 2 });
    expect(trains).toMatchObject([{ trainId, nextStationId: 'F', secondsToNext: 0 }]);
  });

  test('when its position jumps for one poll', () => {
    const { applyReports, trainId } = startTrain('AB3');
    expect(applyReports(5, buildReport('E')).trains).toMatchObject([{ trainId, nextStationId: 'B' }]);
    expect(applyReports(15, buildReport('AB4')).trains).toMatchObject([{ trainId, nextStationId: 'B' }]);
  });

  test('when its line changes', () => {
    const { applyReports, trainId } = startTrain('B');
    const { trains } = applyReports(60, buildReport('BC2', { lineId: 'SV', destinationStationId: 'G' }));
    expect(trains).toMatchObject([{ trainId, lineId: 'SV', endStationId: 'G' }]);
  });

  test('on a circuit that two merging branches share', () => {
    const silver = { lineId: 'SV', direction: 2 };
    const { applyReports, trainId } = startTrain('DG3', silver);
    const { trains } = applyReports(100, buildReport('DG1', silver));
    expect(trains).toMatchObject([{ trainId, lastStationId: 'G', nextStationId: 'D' }]);
  });
});

describe('a run gets a new id', () => {
  test('when the train turns back at its terminal', () => {
    const { applyReports, trainId } = startTrain('F');
    const { trains } = applyReports(60, buildReport('F', { direction: 2 }));
    expect(trains).toMatchObject([{ direction: 2, lastStationId: 'F', nextStationId: 'F', endStationId: 'A' }]);
    expect(trains[0].trainId).not.toBe(trainId);
  });

  test('when the train turns back mid-line and moves the other way', () => {
    const { applyReports, trainId } = startTrain('C');
    const { trains } = applyReports(60, buildReport('BC2', { direction: 2 }));
    expect(trains).toMatchObject([{ direction: 2, nextStationId: 'B' }]);
    expect(trains[0].trainId).not.toBe(trainId);
  });

  test('when the train has reversed over three circuits with its old destination', () => {
    const { applyReports, trainId } = startTrain('BC4');
    const trains = ['BC3', 'BC2', 'BC1'].flatMap(
      (position, index) => applyReports(15 * (index + 1), { ...buildReport(position), direction: 2 }).trains
    );
    expect(trains.map(train => train.trainId === trainId)).toEqual([true, true, false]);
  });

  test('when its TrainId stays at a position that the train cannot have reached', () => {
    const { applyReports, trainId } = startTrain('E');
    applyReports(45, buildReport('AB3'));
    const { trains } = applyReports(90, buildReport('B'));
    expect(trains).toMatchObject([{ nextStationId: 'B' }]);
    expect(trains[0].trainId).not.toBe(trainId);
  });

  test('after an outage of more than 15 min', () => {
    const { applyReports, trainId } = startTrain('B');
    expect(applyReports(901, buildReport('C')).trains[0].trainId).not.toBe(trainId);
  });
});

test('distant trains that share a number are both tracked', () => {
  const reports = [buildReport('B'), buildReport('D', { operatorTrainId: '002', trainNumber: '001' })];
  expect(createTestEngine().applyReports(0, ...reports).trains).toHaveLength(2);
});

test('a train that vanishes stays listed for 150 s', () => {
  const { applyReports } = startTrain('BC2');
  expect(applyReports(150).trains).toHaveLength(1);
  expect(applyReports(151).trains).toEqual([]);
});
