import { getElement, groupBy } from '../collections';
import type { Line } from '../schemas/network';
import type { Direction } from '../schemas/primitives';

/** Consecutive stations that the same branches of a line serve. Adjacent sections share their junction station. */
export interface LineSection {
  stationIds: string[];
  /** The terminal of the only branch that serves this section; `undefined` if branches share it. */
  branchTerminalId: string | undefined;
}

function listBranches(line: Line, direction: Direction): string[][] {
  return line.stationOrder.filter(order => order.direction === direction).map(order => order.stationIds);
}

/** Lists the stations at which `line` ends in `direction`. */
export function listTerminalIds(line: Line, direction: Direction): string[] {
  return [...new Set(listBranches(line, direction).flatMap(stationIds => stationIds.slice(-1)))];
}

/** Splits `line` at its junctions into sections, in order of travel, so that each segment is in exactly one. */
export function listLineSections(line: Line, direction: Direction): LineSection[] {
  const branches = listBranches(line, direction);
  const segments = branches.flatMap(branch =>
    branch.slice(1).map((toId, index) => {
      const fromId = getElement(branch, index);
      const servingBranches = branches.filter(other => other.includes(fromId) && other.includes(toId));
      return { fromId, toId, index, branch, servingBranches };
    })
  );
  const distinctSegments = segments
    .filter(({ branch, servingBranches }) => branch === servingBranches[0])
    .sort((first, second) => first.index - second.index);
  const segmentsBySection = groupBy(distinctSegments, ({ servingBranches }) => servingBranches.join(';'));

  return [...segmentsBySection.values()].map(sectionSegments => {
    const { fromId, index, branch, servingBranches } = getElement(sectionSegments, 0);
    const isShared = servingBranches.length > 1 || branches.length === 1;
    return {
      stationIds: [fromId, ...sectionSegments.map(segment => segment.toId)],
      branchTerminalId: isShared ? undefined : getElement(branch, index === 0 ? 0 : -1),
    };
  });
}
