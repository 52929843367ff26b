import * as z from 'zod';

/**
 * The typical seconds on each circuit of each segment. A key is the segment's first and last circuit id,
 * so the times do not apply to track that has been renumbered.
 */
export const calibrationSchema = z.record(z.string(), z.array(z.number().positive()));
export type Calibration = z.infer<typeof calibrationSchema>;
