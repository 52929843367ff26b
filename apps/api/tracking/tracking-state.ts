import * as z from 'zod';

export const trackingStateSchema = z.object({});
export type TrackingState = z.infer<typeof trackingStateSchema>;
