import { SECOND_MS } from '@pylon/core';
import { Gauge, type Registry } from 'prom-client';
import type { Clock } from '../clock';
import { getServiceDate } from '../gtfs/service-day';
import type { StateStore } from '../ingestion/state-store';

interface StateSources {
  store: StateStore;
  isPoller: () => boolean;
  clock: Clock;
}

/** Registers the gauges that describe this replica's data. They are computed at each scrape. */
export function registerStateMetrics(registry: Registry, { store, isPoller, clock }: StateSources): void {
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
