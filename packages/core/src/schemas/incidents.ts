import * as z from 'zod';
import { idSchema, isoTimeSchema } from './primitives';

export const outageSchema = z.object({
  id: idSchema,
  stationId: idSchema,
  unitType: z.enum(['elevator', 'escalator']),
  location: z.string(),
  since: isoTimeSchema,
  estimatedReturn: isoTimeSchema.nullable(),
});
export type Outage = z.infer<typeof outageSchema>;

/** An alert with no `lineIds` and no `stationIds` applies to the whole system. */
export const alertSchema = z.object({
  id: idSchema,
  lineIds: z.array(idSchema),
  /** Non-empty only when the alert is confined to these stations. */
  stationIds: z.array(idSchema),
  text: z.string(),
  severity: z.enum(['info', 'delay', 'suspension']),
  startsAt: isoTimeSchema,
  endsAt: isoTimeSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;
