import { directionSchema, findLine, findStationGroup, getElement, isSameStation, type Network } from '@pylon/core';
import * as z from 'zod';
import { createParameterError } from './problem';

/** Express parses a repeated parameter as an array. */
const textSchema = z.string('Expected exactly one value').trim().toUpperCase();

/** An empty value, as in `?stationId=A01&lineId=`, is the same as none. */
const filterSchema = textSchema.transform(text => text || undefined).optional();

const lineIdSchema = filterSchema.describe('Only this line, such as RD');

export const predictionsQuerySchema = z.object({
  stationId: textSchema.describe('A station code, such as A01. Either code of a two-level station lists both levels'),
  lineId: lineIdSchema,
  toId: filterSchema.describe('Only the trains that reach this station, or a transfer station on a route to it'),
});
export type PredictionsQuery = z.output<typeof predictionsQuerySchema>;

export const trainsQuerySchema = z.object({ lineId: lineIdSchema });

export const segmentsQuerySchema = z.object({
  lineId: lineIdSchema,
  direction: textSchema
    .regex(/^[12]?$/, 'Expected 1 or 2')
    .transform(text => (text ? directionSchema.parse(Number(text)) : undefined))
    .optional()
    .describe('Only this direction, 1 or 2'),
});

export const devicePathSchema = z.object({ deviceId: z.uuid() });

/** Throws a 400 error that names the first invalid parameter of `input`. */
export function parseParameters<Parameters>(schema: z.ZodType<Parameters>, input: unknown): Parameters {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const { path, message } = getElement(result.error.issues, 0);
  throw createParameterError(path.join('.') || 'body', message);
}

interface NetworkQuery {
  stationId?: string;
  lineId?: string;
  toId?: string;
}

/** Like `parseParameters`, and also checks that `network` has the stations and the line. */
export function parseQuery<Query extends NetworkQuery>(
  schema: z.ZodType<Query>,
  input: unknown,
  network: Network
): Query {
  const query = parseParameters(schema, input);
  for (const parameter of ['stationId', 'toId'] as const) {
    const stationId = query[parameter];
    if (stationId !== undefined && !findStationGroup(network, stationId)) {
      throw createParameterError(parameter, 'Expected a station id from /stations');
    }
  }
  if (query.stationId && query.toId && isSameStation(network, query.stationId, query.toId)) {
    throw createParameterError('toId', 'Expected a station other than stationId');
  }
  if (query.lineId !== undefined && !findLine(network, query.lineId)) {
    throw createParameterError('lineId', 'Expected a line id from /lines');
  }
  return query;
}
