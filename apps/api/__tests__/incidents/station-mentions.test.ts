import { buildNetwork } from '@pylon/core';
import { lines, stations } from '@pylon/core/test/network-fixture';
import { describe, expect, test } from 'vitest';
import { listMentionedStations } from '../../incidents/station-mentions';

const pentagonCity = { ...stations[0], id: 'C08', platformGroup: 'C08', name: 'Pentagon City' };
const network = buildNetwork([...stations, pentagonCity], lines);

const listStationIds = text => listMentionedStations(text, network).map(group => group.id);

describe('listMentionedStations', () => {
  test('prefers the longer of two names that begin alike', () => {
    expect(listStationIds('Exit at Pentagon City.')).toEqual(['C08']);
  });

  test('lists a station once under any of its names', () => {
    expect(listStationIds('North Bethesda, formerly White Flint')).toEqual(['A12']);
  });

  test('matches whole words only', () => {
    expect(listStationIds('A rickshaw is blocking the gate.')).toEqual([]);
  });
});
