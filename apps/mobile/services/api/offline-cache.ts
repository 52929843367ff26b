import {
  alertSchema,
  arrivalSchema,
  lineSchema,
  outageSchema,
  stationSchema,
  timetableSchema,
  type Alert,
  type Arrival,
  type Line,
  type Outage,
  type Station,
  type Timetable,
} from '@pylon/core';
import * as z from 'zod';
import { openCollection, openRecord, type Collection, type StoredRecord } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';
import type { Snapshot } from './api-client';

/** The server data that outlives the process, so that the app works after a restart without a connection. */
export interface OfflineCache {
  network: StoredRecord<{ stations: Station[]; lines: Line[] }>;
  timetable: StoredRecord<Timetable>;
  outages: StoredRecord<Snapshot<Outage>>;
  alerts: StoredRecord<Snapshot<Alert>>;
  /** By station group id. */
  arrivals: Collection<Snapshot<Arrival>>;
}

const networkSchema = z.object({ stations: z.array(stationSchema), lines: z.array(lineSchema) });

function createSnapshotSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Snapshot<Item>> {
  return z.object({ items: z.array(itemSchema), responseTime: z.number(), observationTime: z.number() });
}

export function openOfflineCache(storage: KeyValueStorage): OfflineCache {
  return {
    network: openRecord(storage, { name: 'network', version: 1, schema: networkSchema }),
    timetable: openRecord(storage, { name: 'timetable', version: 1, schema: timetableSchema }),
    outages: openRecord(storage, { name: 'outages', version: 1, schema: createSnapshotSchema(outageSchema) }),
    alerts: openRecord(storage, { name: 'alerts', version: 1, schema: createSnapshotSchema(alertSchema) }),
    arrivals: openCollection(storage, { name: 'arrivals', version: 1, schema: createSnapshotSchema(arrivalSchema) }),
  };
}
