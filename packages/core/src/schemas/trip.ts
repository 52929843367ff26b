import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { directionSchema, idSchema, isoTimeSchema } from './primitives';

export const MAX_TRIP_NAME_LENGTH = 40;
export const MAX_FAVORITE_COUNT = 50;

/** One character can have any number of combining marks, and Android cannot read back a stored row over 2 MB. */
const MAX_TRIP_NAME_CODE_UNITS = 1000;

const NAME_TOO_LONG_MESSAGE = `Use ${MAX_TRIP_NAME_LENGTH} characters or fewer`;

/** Counts the characters of the trimmed `name` as a reader does: an emoji or an accented letter is one. */
export function getTripNameLength(name: string): number {
  return countGraphemes(name.trim());
}

/** The error messages are shown to riders. */
export const tripNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_TRIP_NAME_CODE_UNITS, { error: NAME_TOO_LONG_MESSAGE, abort: true })
  .refine(name => getTripNameLength(name) <= MAX_TRIP_NAME_LENGTH, NAME_TOO_LONG_MESSAGE);

/** Returns the message for an invalid `name`, or `undefined` if it is valid. */
export function findTripNameError(name: string): string | undefined {
  return tripNameSchema.safeParse(name).error?.issues[0]?.message;
}

/** A ride on one train. `lineId` is one of the lines that serve it; on shared track, others do too. */
export const legSchema = z.object({
  lineId: idSchema,
  direction: directionSchema,
  fromStationId: idSchema,
  toStationId: idSchema,
  stopCount: z.number().int().positive(),
  scheduledMinutes: z.number().nonnegative(),
});
export type Leg = z.infer<typeof legSchema>;

const clockTimeSchema = z.iso.time({ precision: -1 });

/** Eastern time, `start` inclusive and `end` exclusive, Sunday = 0. An overnight window belongs to its start day. */
export const alertWindowSchema = z.object({
  days: z.array(z.number().int().min(0).max(6)).min(1, 'Choose at least one day'),
  start: clockTimeSchema,
  end: clockTimeSchema,
});
export type AlertWindow = z.infer<typeof alertWindowSchema>;

export const tripSchema = z.object({
  id: z.uuid(),
  name: tripNameSchema.nullable(),
  originId: idSchema,
  destinationId: idSchema,
  legs: z.array(legSchema).min(1),
  isFavorite: z.boolean(),
  sortIndex: z.number(),
  alertWindow: alertWindowSchema.nullable(),
  avoidOutages: z.boolean().default(false),
  createdAt: isoTimeSchema,
  updatedAt: isoTimeSchema,
});
export type Trip = z.infer<typeof tripSchema>;
