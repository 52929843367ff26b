import { formatIsoTime, outageSchema, type Outage } from '@pylon/core';
import * as z from 'zod';
import { parseJsonRows, type ParsedRows } from './feed-rows';
import { codeSchema, easternTimeSchema, stationCodeSchema, textSchema } from './field-schemas';

const easternIsoTimeSchema = easternTimeSchema.transform(formatIsoTime);

const elevatorIncidentSchema = z
  .object({
    UnitName: codeSchema.min(1),
    UnitType: z.string().trim().toLowerCase().pipe(outageSchema.shape.unitType),
    StationCode: stationCodeSchema,
    DateOutOfServ: easternIsoTimeSchema,
    LocationDescription: textSchema.catch(''),
    EstimatedReturnToService: easternIsoTimeSchema.nullable().catch(null),
  })
  .transform((row): Outage => ({
    // An elevator and an escalator can have the same `UnitName`.
    id: `${row.UnitType}-${row.UnitName}`,
    stationId: row.StationCode,
    unitType: row.UnitType,
    location: row.LocationDescription,
    since: row.DateOutOfServ,
    estimatedReturn: row.EstimatedReturnToService,
  }));

export function parseOutages(body: Buffer): ParsedRows<Outage> {
  return parseJsonRows(body, 'ElevatorIncidents', elevatorIncidentSchema);
}
