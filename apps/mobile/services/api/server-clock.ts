import { SECOND_MS } from '@pylon/core';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openRecord } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import { ignoreError } from '@/utils/ignore-error';

/**
 * The phone's HTTP cache repeats the original `Date` and adds no `Age`, so a response can be older than it claims by
 * its `max-age`. Only live data, whose `max-age` is at most this, is recent enough to set the clock.
 */
const MAX_CACHE_LIFETIME_MS = 5 * SECOND_MS;

/** The `Date` and `Age` headers each drop a fraction of a second. */
const HEADER_TRUNCATION_MS = 2 * SECOND_MS;

interface ClockSample {
  /** The response's `Date` plus its `Age`. */
  serverTime: number;
  cacheLifetimeMs: number;
  /** When the request was sent, on the device's clock. */
  requestDeviceTime: number;
}

/** The server's time, which every countdown and rule uses, because the phone's own clock can be wrong. */
export interface ServerClock {
  getTime: () => number;
  getDeviceTime: () => number;
  /** Converts a server time for use with the operating system, such as a notification's trigger. */
  toDeviceTime: (serverTime: number) => number;
  applySample: (sample: ClockSample) => void;
  loadOffset: () => Promise<void>;
  /** The time that screens display. It changes on `publishTime` and when the offset is corrected. */
  timeStore: StoreApi<{ currentTime: number }>;
  publishTime: () => void;
}

export function createServerClock(storage: KeyValueStorage, getDeviceTime: () => number): ServerClock {
  const record = openRecord(storage, { name: 'clock-offset', version: 1, schema: z.number() });
  const timeStore = createStore(() => ({ currentTime: getDeviceTime() }));
  let offsetMs = 0;

  function getTime(): number {
    return getDeviceTime() + offsetMs;
  }

  function publishTime(): void {
    timeStore.setState({ currentTime: getTime() });
  }

  /** A sample bounds the true offset. An offset within the bounds is kept, so that latency never moves the clock. */
  function applySample({ serverTime, cacheLifetimeMs, requestDeviceTime }: ClockSample): void {
    if (cacheLifetimeMs > MAX_CACHE_LIFETIME_MS) return;
    const minOffsetMs = serverTime - getDeviceTime();
    const maxOffsetMs = serverTime + cacheLifetimeMs + HEADER_TRUNCATION_MS - requestDeviceTime;
    if (offsetMs >= minOffsetMs && offsetMs <= maxOffsetMs) return;

    offsetMs = minOffsetMs;
    publishTime();
    record.save(offsetMs).catch(ignoreError);
  }

  async function loadOffset(): Promise<void> {
    offsetMs = (await record.load()) ?? offsetMs;
    publishTime();
  }

  return {
    getTime,
    getDeviceTime,
    toDeviceTime: serverTime => serverTime - offsetMs,
    applySample,
    loadOffset,
    timeStore,
    publishTime,
  };
}
