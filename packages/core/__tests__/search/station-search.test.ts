import { expect, test } from 'vitest';
import { buildStationSearchIndex, searchStations } from '../../src';
import { network } from '../../test/network-fixture';

const index = buildStationSearchIndex(network);

function searchNames(query: string) {
  return searchStations(index, query).map(match => match.group.name);
}

test.each([
  ['  UNION station ', 'Union Station'],
  ['lenfant', "L'Enfant Plaza"],
  ['l’enfant', "L'Enfant Plaza"],
  ['l enfant', "L'Enfant Plaza"],
  ['viénna', 'Vienna'],
  ['mt vernon', 'Mt Vernon Sq'],
  ['mount vernon squ', 'Mt Vernon Sq'],
  ['ft. totten', 'Fort Totten'],
  ['branch avenue', 'Branch Av'],
  ['foggybottom', 'Foggy Bottom-GWU'],
  ['ea fa ch', 'East Falls Church'],
  ['armory stadium', 'Stadium-Armory'],
  ['White Flint', 'North Bethesda'],
  ['chinatown', 'Gallery Place'],
  ['DCA', 'Ronald Reagan Washington National Airport'],
  ['IAD', 'Washington Dulles International Airport'],
  ['zoo', 'Woodley Park'],
  ['nats park', 'Navy Yard-Ballpark'],
  ['c01', 'Metro Center'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('a station stays in the results at every keystroke of its name', () => {
  for (const { name } of network.stationGroups) {
    for (let length = 1; length <= name.length; length++) expect(searchNames(name.slice(0, length))).toContain(name);
  }
});

test('a name that begins with the query precedes one that has it in a later word', () => {
  expect(searchNames('north')).toEqual(['North Bethesda', 'Farragut North']);
});

test('a name precedes an alias', () => {
  expect(searchNames('navy')).toEqual(['Navy Yard-Ballpark', 'Archives']);
});

test('a two-level station is listed once', () => {
  expect(searchNames('metro center')).toEqual(['Metro Center']);
});

test('a match by a former name reports that name', () => {
  expect(searchStations(index, 'flint')).toMatchObject([{ matchedText: 'White Flint' }]);
});

test('a match by both the name and an alias reports no alias', () => {
  expect(searchStations(index, 'ballston')).toMatchObject([{ matchedText: null }]);
});

test('a blank query lists every station by name', () => {
  const names = network.stationGroups.map(group => group.name).sort((first, second) => first.localeCompare(second));

  expect(searchNames(' ')).toEqual(names);
});

test.each(['xyzzy', 'ienna', 'a0', '地铁'])('"%s" finds nothing', query => {
  expect(searchNames(query)).toEqual([]);
});
