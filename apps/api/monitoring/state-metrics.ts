import { getElement, SECOND_MS, type ScheduleTripGroup } from '@pylon/core';
import { Gauge, type Registry } from 'prom-client';
import type { Clock } from '../clock';
import { getServiceDate } from '../gtfs/service-day';
import type { SnapshotReader } from '../ingestion/snapshot';
import type { StateStore } from '../ingestion/state-store';

interface StateSources {
  store: StateStore;
  findSnapshot: SnapshotReader;
  isPoller: () => boolean;
  clock: Clock;
}

/** Counts the trips that are in progress `seconds` after the start of their service day. */
function countRunningTrips({ startSeconds, pattern }: ScheduleTripGroup, seconds: number): number {
  const durationSeconds = getElement(pattern.arrivalOffsets, -1);
  return startSeconds.filter(start => start <= seconds && seconds < start + durationSeconds).length;
}

/** Registers the gauges that describe this replica's data. They are computed at each scrape. */
export function registerStateMetrics(registry: Registry, { store, findSnapshot, isPoller, clock }: StateSources): void {
  const registers = [registry];
  const getAgeSeconds = (time?: number | null): number => (time ? (clock() - time) / SECOND_MS : Infinity);

  new Gauge({
    name: 'pylon_poller',
    help: '1 if this replica polls WMATA, otherwise 0',
    registers,
    collect() {
      this.set(isPoller() ? 1 : 0);
    },
  });
  new Gauge({
    name: 'pylon_feed_age_seconds',
    help: 'Age of the data that this replica serves; +Inf if it has none',
    labelNames: ['feed'],
    registers,
    collect() {
      const { forecast, alerts, outages } = store.getState();
      this.set({ feed: 'train-positions' }, getAgeSeconds(forecast?.observationTime));
      this.set({ feed: 'incidents' }, getAgeSeconds(alerts?.fetchTime));
      this.set({ feed: 'elevator-incidents' }, getAgeSeconds(outages?.fetchTime));
    },
  });
  new Gauge({
    name: 'pylon_trains',
    help: 'Passenger trains in the last observation',
    labelNames: ['line'],
    registers,
    collect() {
      const { gtfs, forecast } = store.getState();
      this.reset();
      for (const line of gtfs?.lines ?? []) this.set({ line: line.id }, 0);
      for (const train of forecast?.trains ?? []) this.inc({ line: train.lineId });
    },
  });
  new Gauge({
    name: 'pylon_scheduled_trains',
    help: 'Timetable trips in progress',
    labelNames: ['line'],
    registers,
    collect() {
      this.reset();
      for (const { startTime, tripGroups } of findSnapshot()?.staticData.schedule.days ?? []) {
        const seconds = (clock() - startTime) / SECOND_MS;
        for (const group of tripGroups) this.inc({ line: group.pattern.lineId }, countRunningTrips(group, seconds));
      }
    },
  });
  new Gauge({
    name: 'pylon_timetable_remaining_days',
    help: 'Service days that the loaded GTFS feed covers, from today on',
    registers,
    collect() {
      const currentDate = getServiceDate(clock());
      const dates = Object.keys(store.getState().gtfs?.serviceIdsByDate ?? {});
      this.set(dates.filter(date => date >= currentDate).length);
    },
  });
}
