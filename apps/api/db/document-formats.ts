import { alertSchema, lineSchema, outageSchema, stationSchema, timetableSchema } from '@pylon/core';
import * as z from 'zod';
import type { SharedState } from '../ingestion/state-store';
import { calibrationSchema } from '../predictions/calibration';
import { forecastSchema } from '../predictions/forecast';
import { trackingStateSchema } from '../tracking/tracking-state';

const gtfsDatasetSchema = z.object({
  version: z.string(),
  stations: z.array(stationSchema),
  lines: z.array(lineSchema),
  patterns: timetableSchema.shape.patterns,
  trips: z.array(
    z.object({
      tripId: z.string(),
      scheduledTripId: z.string(),
      serviceId: z.string(),
      patternIndex: z.number(),
      startSeconds: z.number(),
      blockId: z.string().nullable(),
      isRushHourPlus: z.boolean(),
    })
  ),
  serviceIdsByDate: z.record(z.string(), z.array(z.string())),
  transfers: timetableSchema.shape.transfers,
});

const standardRouteSchema = z.object({
  lineId: z.string(),
  trackNumber: z.literal([1, 2]),
  circuits: z.array(z.object({ circuitId: z.number(), stationId: z.string().nullable() })),
});

export type DocumentName = keyof SharedState;

interface DocumentFormat<Name extends DocumentName> {
  name: Name;
  /** Increment it when the meaning of the document changes. A stored document of another version is ignored. */
  version: number;
  schema: z.ZodType<SharedState[Name], SharedState[Name]>;
}

type AnyDocumentFormat = { [Name in DocumentName]: DocumentFormat<Name> }[DocumentName];

/** In the order of writing, so that every train id that a follower serves is also in the stored tracking state. */
export const DOCUMENT_FORMATS: AnyDocumentFormat[] = [
  { name: 'gtfs', version: 1, schema: gtfsDatasetSchema },
  { name: 'standardRoutes', version: 1, schema: z.array(standardRouteSchema) },
  { name: 'calibration', version: 1, schema: calibrationSchema },
  { name: 'trackingState', version: 1, schema: trackingStateSchema },
  { name: 'forecast', version: 1, schema: forecastSchema },
  { name: 'alerts', version: 1, schema: z.object({ rows: z.array(alertSchema), fetchTime: z.number() }) },
  { name: 'outages', version: 1, schema: z.object({ rows: z.array(outageSchema), fetchTime: z.number() }) },
];
