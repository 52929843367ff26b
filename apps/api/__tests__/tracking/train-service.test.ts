import { describe, expect, test } from 'vitest';
import { buildReport, getCircuitId, getTime } from '../../test/minimal-network';
import { createTestEngine, OFFLOADED } from '../../test/test-engine';

function listTrains(overrides) {
  return createTestEngine().applyReports(0, buildReport('B', overrides)).trains;
}

describe('which trains are listed', () => {
  test('a non-revenue train is not', () => {
    expect(listTrains({ serviceType: 'noPassengers' })).toEqual([]);
  });

  test('a spurious train is not', () => {
    expect(listTrains({ serviceType: 'unknown', carCount: 0 })).toEqual([]);
  });

  test('a new train on the opposite track that heads away from its destination is not', () => {
    expect(listTrains({ circuitId: getCircuitId('BC2', 2), destinationStationId: 'A' })).toEqual([]);
  });

  test('a Special train is, although it has no line or destination', () => {
    const trains = listTrains({ serviceType: 'special', lineId: null, destinationStationId: null });
    expect(trains).toMatchObject([{ lineId: 'OR', endStationId: 'F' }]);
  });

  test('a standing train is, until it has been parked for 30 min', () => {
    expect(listTrains({ secondsAtLocation: 1799 })).toHaveLength(1);
    expect(listTrains({ secondsAtLocation: 1800 })).toEqual([]);
  });

  test('an offloaded train is removed at once', () => {
    const { applyReports } = createTestEngine();
    applyReports(0, buildReport('B'));
    expect(applyReports(5, buildReport('B', OFFLOADED)).trains).toEqual([]);
  });

  test('a train that reports no passengers but keeps its number stays for 90 s', () => {
    const { applyReports } = createTestEngine();
    applyReports(0, buildReport('B'));
    expect(applyReports(89, buildReport('BC3', { serviceType: 'noPassengers' })).trains).toHaveLength(1);
    expect(applyReports(90, buildReport('BC4', { serviceType: 'noPassengers' })).trains).toEqual([]);
  });

  test('a train stays for 2 min at its end station', () => {
    const { applyReports } = createTestEngine();
    expect(applyReports(120, buildReport('F', { secondsAtLocation: 120 })).trains).toHaveLength(1);
    expect(applyReports(121, buildReport('F', { secondsAtLocation: 121 })).trains).toEqual([]);
  });
});

test('a car count of 0 keeps the last known count', () => {
  const { applyReports } = createTestEngine();
  applyReports(0, buildReport('B', { carCount: 6 }));
  expect(applyReports(60, buildReport('BC2', { carCount: 0 })).trains).toMatchObject([{ cars: 6 }]);
});

describe('which responses are observations', () => {
  const trips = [{ id: 'trip', departureSeconds: -60 }];

  test('an unchanged one is not', () => {
    const { applyReports } = createTestEngine();
    applyReports(0, buildReport('B'));
    expect(applyReports(61, buildReport('B'))).toMatchObject({ isObservation: false, observationTime: getTime(0) });
  });

  test('an empty one is not, while a trip is scheduled', () => {
    expect(createTestEngine({ trips }).applyReports(0).isObservation).toBe(false);
  });

  test('an empty and unchanged one is, after the last trip', () => {
    const { applyReports } = createTestEngine({ trips });
    applyReports(600);
    expect(applyReports(605)).toMatchObject({ isObservation: true, observationTime: getTime(605) });
  });
});
