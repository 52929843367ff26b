import { getElement } from '../collections';
import type { Leg } from '../schemas/trip';
import type { Branch, TrackSegment } from './track-graph';

/** The part of a path, from `startIndex` to the next section, that a train of any of `branches` covers. */
interface PathSection {
  startIndex: number;
  branches: Branch[];
}

/** Staying aboard for as long as any branch follows `path` gives the fewest sections. */
function listSections(path: TrackSegment[]): PathSection[] {
  const sections: PathSection[] = [];
  path.forEach(({ branches }, index) => {
    const section = sections.at(-1);
    const throughBranches = section?.branches.filter(branch => branches.includes(branch)) ?? [];
    if (section && throughBranches.length > 0) section.branches = throughBranches;
    else sections.push({ startIndex: index, branches });
  });
  return sections;
}

/**
 * On shared track the rider can change at several stations. The first one that all of the section's branches serve
 * leaves the most trains to choose from on both legs: from Largo to Vienna it is Stadium-Armory, which Blue Line
 * trains also reach, and not East Falls Church.
 */
function chooseBoardingIndex(path: TrackSegment[], section: PathSection, avoidedIds: ReadonlySet<string>): number {
  let boardingIndex = section.startIndex;
  for (let index = section.startIndex - 1; index > 0; index--) {
    const { branches, fromStationId } = getElement(path, index);
    if (!section.branches.every(branch => branches.includes(branch))) break;
    if (!avoidedIds.has(fromStationId)) boardingIndex = index;
  }
  return boardingIndex;
}

function buildLeg({ lineId, direction }: Branch, segments: TrackSegment[]): Leg {
  return {
    lineId,
    direction,
    fromStationId: getElement(segments, 0).fromStationId,
    toStationId: getElement(segments, -1).toStationId,
    stopCount: segments.length,
    scheduledMinutes: segments.reduce((total, segment) => total + segment.minutes, 0),
  };
}

/** Splits `path` into the fewest legs. Where there is a choice, no transfer is at a station code in `avoidedIds`. */
export function splitPathIntoLegs(path: TrackSegment[], avoidedIds: ReadonlySet<string>): Leg[] {
  const sections = listSections(path);
  const boardingIndexes = sections.map(section => chooseBoardingIndex(path, section, avoidedIds));
  return sections.map((section, index) =>
    buildLeg(getElement(section.branches, 0), path.slice(boardingIndexes[index], boardingIndexes[index + 1]))
  );
}
