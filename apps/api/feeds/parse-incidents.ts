import * as z from 'zod';
import { parseJsonRows, type ParsedRows } from './feed-rows';
import { codeSchema, easternTimeSchema, findLineId, textSchema } from './field-schemas';
import type { Incident } from './operator-feed';

const incidentSchema = z
  .object({
    IncidentID: z.string().trim().min(1),
    Description: textSchema.min(1),
    DateUpdated: easternTimeSchema,
    IncidentType: z.string().trim().catch(''),
    LinesAffected: codeSchema.catch(''),
  })
  .transform((row): Incident => ({
    id: row.IncidentID,
    description: row.Description,
    incidentType: row.IncidentType,
    lineIds: parseLineIds(row.LinesAffected),
    updateTime: row.DateUpdated,
  }));

export function parseIncidents(body: Buffer): ParsedRows<Incident> {
  return parseJsonRows(body, 'Incidents', incidentSchema);
}

/** `linesAffected` has the form `OR; SV;`. */
function parseLineIds(linesAffected: string): string[] {
  return [...new Set(linesAffected.split(/\W+/).flatMap(lineCode => findLineId(lineCode) ?? []))];
}
