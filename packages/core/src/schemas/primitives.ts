import * as z from 'zod';

/** WMATA's direction number. Direction 1 runs roughly north or east. */
export const directionSchema = z.literal([1, 2]);
export type Direction = z.infer<typeof directionSchema>;

export const idSchema = z.string().min(1);

export const isoTimeSchema = z.iso.datetime({ offset: true });
