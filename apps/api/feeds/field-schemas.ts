import { SERVICE_TIME_ZONE } from '@pylon/core';
import { DateTime } from 'luxon';
import * as z from 'zod';
import { LINE_IDS } from '../gtfs/wmata-ids';

/** The line code of Yellow Line Rush+ trains. */
export const RUSH_HOUR_PLUS_LINE_CODE = 'YLRP';

export const codeSchema = z.string().trim().toUpperCase();

export const stationCodeSchema = codeSchema.regex(/^[A-Z]\d{2}$/);

/** Converts a timestamp to Unix milliseconds. WMATA writes Eastern wall time with no offset. */
export const easternTimeSchema = z
  .string()
  .trim()
  .pipe(z.iso.datetime({ local: true, offset: true }))
  .transform(timestamp => DateTime.fromISO(timestamp, { zone: SERVICE_TIME_ZONE }).toMillis())
  .pipe(z.number());

export function findLineId(lineCode: string): string | undefined {
  return lineCode === RUSH_HOUR_PLUS_LINE_CODE ? 'YL' : LINE_IDS.find(lineId => lineId === lineCode);
}
