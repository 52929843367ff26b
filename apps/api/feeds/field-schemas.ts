import { formatIsoTime, isoTimeSchema, SERVICE_TIME_ZONE } from '@pylon/core';
import { DateTime } from 'luxon';
import * as z from 'zod';
import { LINE_IDS } from '../gtfs/wmata-ids';

/** The line code of Yellow Line Rush+ trains. */
export const RUSH_HOUR_PLUS_LINE_CODE = 'YLRP';

/** WMATA publishes punctuation as UTF-8 that was decoded as Windows-1252. */
const CHARACTERS_BY_MOJIBAKE = new Map([
  ['â€˜', '‘'],
  ['â€™', '’'],
  ['â€œ', '“'],
  ['â€\u009d', '”'],
  ['â€“', '–'],
  ['â€”', '—'],
  ['â€¢', '•'],
  ['â€¦', '…'],
  ['Â\u00a0', ' '],
]);

/** Text that riders read. */
export const textSchema = z
  .string()
  .overwrite(text => text.replace(/â€.|Â./g, mojibake => CHARACTERS_BY_MOJIBAKE.get(mojibake) ?? mojibake))
  .trim();

export const codeSchema = z.string().trim().toUpperCase();

export const stationCodeSchema = codeSchema.regex(/^[A-Z]\d{2}$/);

/** Converts a timestamp to Unix milliseconds. WMATA writes Eastern wall time with no offset. */
export const easternTimeSchema = z
  .string()
  .trim()
  .pipe(z.iso.datetime({ local: true, offset: true }))
  .transform(timestamp => DateTime.fromISO(timestamp, { zone: SERVICE_TIME_ZONE }).toMillis())
  // 9999-12-31T23:59:59, a common "no date", has a five-digit year in UTC, which the app would reject.
  .pipe(z.number().refine(time => isoTimeSchema.safeParse(formatIsoTime(time)).success));

export function findLineId(lineCode: string): string | undefined {
  return lineCode === RUSH_HOUR_PLUS_LINE_CODE ? 'YL' : LINE_IDS.find(lineId => lineId === lineCode);
}
