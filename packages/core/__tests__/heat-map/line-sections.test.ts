import { describe, expect, it } from 'vitest';
import { listLineSections, listTerminalIds } from '../../src/heat-map/line-sections';
import type { Direction } from '../../src/schemas/primitives';
import { network } from '../../test/network-fixture';

function describeSections(lineId: string, direction: Direction) {
  return listLineSections(network.linesById.get(lineId)!, direction).map(
    ({ stationIds, branchTerminalId = 'shared' }) => `${branchTerminalId}: ${stationIds.join(' ')}`
  );
}

describe('listLineSections', () => {
  it('keeps a line without branches in one section', () => {
    expect(describeSections('GR', 1)).toEqual(['shared: F11 F05 F03 F02 F01 E01 E02 E06 E10']);
  });

  it('lists the shared track before branches that diverge', () => {
    expect(describeSections('SV', 1)).toEqual([
      'shared: N12 N10 N06 N02 K05 K04 C05 C04 C01 D02 D03 D08',
      'G05: D08 G01 G05',
      'D13: D08 D09 D13',
    ]);
  });

  it('lists the shared track after branches that merge', () => {
    expect(describeSections('SV', 2)).toEqual([
      'G05: G05 G01 D08',
      'D13: D13 D09 D08',
      'shared: D08 D03 D02 C01 C04 C05 K04 K05 N02 N06 N10 N12',
    ]);
  });
});

describe('listTerminalIds', () => {
  const silverLine = network.linesById.get('SV')!;

  it('lists the terminal of each branch', () => {
    expect(listTerminalIds(silverLine, 1)).toEqual(['G05', 'D13']);
  });

  it('lists a terminal that branches share once', () => {
    expect(listTerminalIds(silverLine, 2)).toEqual(['N12']);
  });
});
