import { expect, test } from 'vitest';
import { listRelevantOutages, listStationOutages } from '../../src';
import { buildOutage } from '../../test/builders';
import { network } from '../../test/network-fixture';

const elevator = buildOutage();
const escalator = buildOutage({ unitType: 'escalator' });
const garageElevator = buildOutage({ location: 'North Garage' });

test('a two-level station has the outages of both levels and of no other station', () => {
  const outages = ['A01', 'C01', 'A02'].map(stationId => buildOutage({ stationId }));

  expect(listStationOutages(network, outages, 'C01')).toEqual(outages.slice(0, 2));
});

test('every outage is relevant outside step-free mode', () => {
  expect(listRelevantOutages([elevator, escalator, garageElevator], false)).toHaveLength(3);
});

test('an escalator outage is not relevant in step-free mode', () => {
  expect(listRelevantOutages([elevator, escalator], true)).toEqual([elevator]);
});

test('a garage elevator outage is not relevant in step-free mode', () => {
  expect(listRelevantOutages([elevator, garageElevator], true)).toEqual([elevator]);
});
