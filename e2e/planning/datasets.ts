import { readFile } from 'node:fs/promises';
import { buildSimulatedGtfs } from '@pylon/api/dev/simulation/simulated-gtfs';
import type { GtfsDataset } from '@pylon/api/gtfs/gtfs-dataset';
import { parseGtfs } from '@pylon/api/gtfs/parse-gtfs';
import { buildTimetable } from '@pylon/api/gtfs/timetable';
import { getWmataDataPath, hasWmataData } from '@pylon/api/test/wmata-data';
import { buildNetwork, buildSchedule, createPlanner } from '@pylon/core';

export interface Dataset {
  name: string;
  /** Noon on a weekday that the feed covers. */
  noonTime: number;
  isAvailable: boolean;
  loadGtfs: () => Promise<GtfsDataset>;
}

function defineWmataDataset(gtfsFile: string, date: string): Dataset {
  return {
    name: `WMATA's timetable for ${date}`,
    noonTime: Date.parse(`${date}T12:00-04:00`),
    isAvailable: hasWmataData,
    loadGtfs: async () => parseGtfs(await readFile(getWmataDataPath(gtfsFile))),
  };
}

export const MARCH = defineWmataDataset('gtfs/rail-2026-03-10.zip', '2026-03-11');
export const OCTOBER = defineWmataDataset('gtfs/rail-2026-10-22.zip', '2026-10-28');

export const SIMULATED: Dataset = {
  name: 'the simulated timetable',
  noonTime: OCTOBER.noonTime,
  isAvailable: true,
  loadGtfs: async () => buildSimulatedGtfs(OCTOBER.noonTime),
};

/** Builds the planner of a phone that downloaded the dataset at its `noonTime`. */
export async function loadPlanner({ noonTime, loadGtfs }: Dataset) {
  const gtfs = await loadGtfs();
  return createPlanner(buildNetwork(gtfs.stations, gtfs.lines), buildSchedule(buildTimetable(gtfs, noonTime)));
}
