import * as z from 'zod';
import { directionSchema, idSchema } from './primitives';

/** One WMATA station code. The two codes of a two-level station share a `platformGroup`. */
export const stationSchema = z.object({
  id: idSchema,
  name: z.string(),
  lineIds: z.array(idSchema),
  lat: z.number(),
  lon: z.number(),
  isTransfer: z.boolean(),
  platformGroup: idSchema,
});
export type Station = z.infer<typeof stationSchema>;

/** One branch of a line in one direction, from terminal to terminal. */
const stationOrderSchema = z.object({
  direction: directionSchema,
  stationIds: z.array(idSchema),
  /** Scheduled minutes between consecutive stations: one element fewer than `stationIds`. */
  segmentMinutes: z.array(z.number().nonnegative()).optional(),
});
export type StationOrder = z.infer<typeof stationOrderSchema>;

export const lineSchema = z.object({
  id: idSchema,
  /** The name without the word "Line", such as "Red". */
  name: z.string(),
  /** `#RRGGBB`. */
  color: z.string(),
  stationOrder: z.array(stationOrderSchema),
});
export type Line = z.infer<typeof lineSchema>;
