import * as z from 'zod';

/** A key is a segment's first and last circuit id, so the times do not apply to track that has been renumbered. */
export const calibrationSchema = z.object({
  /** The typical time on each circuit of a segment. */
  circuitSeconds: z.record(z.string(), z.array(z.number().positive())),
  /** How long after the timetable's time a train that is ready typically departs onto a segment. */
  departureDelaySeconds: z.record(z.string(), z.number()),
});
export type Calibration = z.infer<typeof calibrationSchema>;

export const EMPTY_CALIBRATION: Calibration = { circuitSeconds: {}, departureDelaySeconds: {} };
