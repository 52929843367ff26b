import { hasWmataData } from '@pylon/api/test/wmata-data';
import {
  buildRouteChoice,
  buildStationSearchIndex,
  getStationName,
  HOUR_MS,
  listStationAliases,
  searchStations,
  type Planner,
  type StationSearchIndex,
} from '@pylon/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { loadPlanner, MARCH, OCTOBER } from './datasets';

describe.skipIf(!hasWmataData)("WMATA's data", () => {
  let marchPlanner: Planner;
  let octoberPlanner: Planner;
  let searchIndex: StationSearchIndex;

  beforeAll(async () => {
    marchPlanner = await loadPlanner(MARCH);
    octoberPlanner = await loadPlanner(OCTOBER);
    searchIndex = buildStationSearchIndex(octoberPlanner.network);
  });

  function findStation(queryText: string) {
    return searchStations(searchIndex, queryText)[0]?.group;
  }

  function planByName(planner: Planner, originName: string, destinationName: string, currentTime: number) {
    const stations = { originId: findStation(originName)!.id, destinationId: findStation(destinationName)!.id };
    const conditions = { currentTime, isStepFree: false, outages: [] };
    return buildRouteChoice(planner, { ...stations, avoidOutages: false }, conditions);
  }

  test.each([
    ['Vienna', 'Union Station', ['Metro Center']],
    ['Vienna', 'Tysons', ['East Falls Church']],
    ['Rosslyn', 'Stadium-Armory', []],
    ['Huntington', 'Franconia-Springfield', ['King St-Old Town']],
    ['Glenmont', 'Greenbelt', ['Fort Totten']],
    ['Columbia Heights', 'Dupont Circle', ['Gallery Place']],
    ['Ballston', 'Pentagon City', ['Rosslyn']],
  ])('the only route from %s to %s at noon changes at %j', (originName, destinationName, expectedNames) => {
    const { options } = planByName(octoberPlanner, originName, destinationName, OCTOBER.noonTime);
    const transferNames = options.map(({ legs }) =>
      legs.slice(1).map(leg => getStationName(octoberPlanner.network, leg.fromStationId))
    );

    expect(transferNames).toEqual([expectedNames]);
  });

  describe('the last train from Union Station to Vienna', () => {
    function findEndOfService(planner: Planner, currentAt: string) {
      return planByName(planner, 'Union Station', 'Vienna', Date.parse(currentAt)).options[0]?.endOfService;
    }

    test('is the 23:49 on 2026-03-11, when the 23:59 misses the last Orange Line train', () => {
      expect(findEndOfService(marchPlanner, '2026-03-11T23:30-04:00')).toMatchObject({
        lastDepartureTime: Date.parse('2026-03-11T23:49-04:00'),
        missedConnection: { departureTime: Date.parse('2026-03-11T23:59-04:00'), missedLeg: { lineId: 'OR' } },
      });
    });

    test('is the 23:59 on 2026-10-28, when both trains are held at Metro Center', () => {
      expect(findEndOfService(octoberPlanner, '2026-10-28T23:30-04:00')).toMatchObject({
        lastDepartureTime: Date.parse('2026-10-28T23:59-04:00'),
      });
    });
  });

  test('Arlington Cemetery has no service in the evening, when trains pass it without stopping', () => {
    const eveningTime = OCTOBER.noonTime + 9 * HOUR_MS;

    expect(planByName(octoberPlanner, 'Metro Center', 'Arlington Cemetery', eveningTime).status).toBe('noService');
  });

  test.each([
    ['lenfant', "L'Enfant Plaza"],
    ['DCA', 'Ronald Reagan Washington National Airport'],
    ['IAD', 'Washington Dulles International Airport'],
    ['mt vernon', 'Mt Vernon Sq'],
    ['White Flint', 'North Bethesda'],
    ['zoo', 'Woodley Park'],
  ])('a search for "%s" finds %s first', (queryText, expectedName) => {
    expect(findStation(queryText)?.name).toBe(expectedName);
  });

  test('every name and alias finds its own station first', () => {
    const unmatchedTexts = octoberPlanner.network.stationGroups.flatMap(group =>
      [group.name, ...listStationAliases(group)].filter(text => findStation(text) !== group)
    );

    expect(unmatchedTexts).toEqual([]);
  });
});
