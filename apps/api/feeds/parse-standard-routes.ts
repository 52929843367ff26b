import * as z from 'zod';
import { parseJsonRows, type ParsedRows } from './feed-rows';
import { codeSchema, findLineId, stationCodeSchema } from './field-schemas';
import type { StandardRoute } from './operator-feed';

/** The feed has not labelled the platforms of Potomac Yard since it opened in 2023. Trains dwell on these circuits. */
const UNLABELLED_STATION_IDS_BY_CIRCUIT_ID = new Map([
  [3493, 'C11'],
  [3512, 'C11'],
]);

const trackCircuitSchema = z.object({
  SeqNum: z.int(),
  CircuitId: z.int().nonnegative(),
  StationCode: stationCodeSchema.nullable().catch(null),
});
type TrackCircuit = z.output<typeof trackCircuitSchema>;

// A route with a malformed circuit is dropped whole: skipping the circuit would join two that are not adjacent.
const standardRouteSchema = z
  .object({
    LineCode: codeSchema.min(1),
    TrackNum: z.literal([1, 2]),
    TrackCircuits: z.array(trackCircuitSchema).min(1),
  })
  .transform((row): StandardRoute => ({
    lineId: findLineId(row.LineCode) ?? row.LineCode,
    trackNumber: row.TrackNum,
    circuits: listCircuits(row.TrackCircuits),
  }));

export function parseStandardRoutes(body: Buffer): ParsedRows<StandardRoute> {
  return parseJsonRows(body, 'StandardRoutes', standardRouteSchema);
}

/** The Blue and Yellow routes arrive out of order and list some circuits twice. */
function listCircuits(trackCircuits: TrackCircuit[]): StandardRoute['circuits'] {
  const stationIdsByCircuitId = new Map<number, string | null>();
  for (const { CircuitId, StationCode } of trackCircuits.toSorted((first, second) => first.SeqNum - second.SeqNum)) {
    const stationId = StationCode ?? stationIdsByCircuitId.get(CircuitId) ?? findMissingLabel(CircuitId, trackCircuits);
    stationIdsByCircuitId.set(CircuitId, stationId ?? null);
  }
  return [...stationIdsByCircuitId].map(([circuitId, stationId]) => ({ circuitId, stationId }));
}

function findMissingLabel(circuitId: number, trackCircuits: TrackCircuit[]): string | undefined {
  const stationId = UNLABELLED_STATION_IDS_BY_CIRCUIT_ID.get(circuitId);
  return stationId && !trackCircuits.some(circuit => circuit.StationCode === stationId) ? stationId : undefined;
}
