import { directionSchema } from '@pylon/core';
import * as z from 'zod';
import { parseJsonRows, type ParsedRows } from './feed-rows';
import { codeSchema, findLineId, RUSH_HOUR_PLUS_LINE_CODE, stationCodeSchema } from './field-schemas';
import type { TrainReport } from './operator-feed';

const SERVICE_TYPES = new Map<string, TrainReport['serviceType']>([
  ['NORMAL', 'normal'],
  ['SPECIAL', 'special'],
  ['NOPASSENGERS', 'noPassengers'],
]);

// A train can be tracked from its id and its position. Any other field that is malformed reads as unknown.
const trainReportSchema = z
  .object({
    TrainId: z.string().trim().min(1),
    DirectionNum: directionSchema,
    CircuitId: z.int().nonnegative(),
    SecondsAtLocation: z.int().nonnegative(),
    TrainNumber: codeSchema.catch(''),
    CarCount: z.int().nonnegative().catch(0),
    DestinationStationCode: stationCodeSchema.nullable().catch(null),
    LineCode: codeSchema.nullable().catch(null),
    ServiceType: codeSchema.catch(''),
  })
  .transform((row): TrainReport => ({
    operatorTrainId: row.TrainId,
    trainNumber: row.TrainNumber,
    carCount: row.CarCount,
    direction: row.DirectionNum,
    circuitId: row.CircuitId,
    destinationStationId: row.DestinationStationCode,
    lineId: findLineId(row.LineCode ?? '') ?? null,
    isRushHourPlus: row.LineCode === RUSH_HOUR_PLUS_LINE_CODE,
    secondsAtLocation: row.SecondsAtLocation,
    serviceType: SERVICE_TYPES.get(row.ServiceType) ?? 'unknown',
  }));

export function parseTrainPositions(body: Buffer): ParsedRows<TrainReport> {
  return parseJsonRows(body, 'TrainPositions', trainReportSchema);
}
