import * as z from 'zod';

export const calibrationSchema = z.object({});
export type Calibration = z.infer<typeof calibrationSchema>;
