import * as z from 'zod';
import { readRows, type GtfsArchive } from './gtfs-archive';
import type { LineIdentity } from './lines';
import { findRouteLineId, LINE_IDS } from './wmata-ids';

const ROUTE_TYPE_METRO = 1;

const ROUTES_TABLE = {
  fileName: 'routes.txt',
  isRequired: true,
  rowSchema: z.object({
    route_id: z.string(),
    route_type: z.coerce.number(),
    route_color: z
      .string()
      .regex(/^[\da-f]{6}$/i)
      .default('FFFFFF'),
  }),
};
type RouteRow = z.output<typeof ROUTES_TABLE.rowSchema>;

/** Null for a route that is not a Metrorail line. */
export type LinesByRouteId = Map<string, LineIdentity | null>;

export async function readLinesByRouteId(archive: GtfsArchive): Promise<LinesByRouteId> {
  const rows = await readRows(archive, ROUTES_TABLE);
  return new Map(rows.map(row => [row.route_id, buildLineIdentity(row)]));
}

/** Lists the lines in the order in which riders see them. */
export function listLineIdentities(linesByRouteId: LinesByRouteId): LineIdentity[] {
  return [...linesByRouteId.values()]
    .filter(line => line !== null)
    .sort((first, second) => LINE_IDS.indexOf(first.id) - LINE_IDS.indexOf(second.id));
}

function buildLineIdentity({
  route_id: routeId,
  route_type: routeType,
  route_color: color,
}: RouteRow): LineIdentity | null {
  const id = findRouteLineId(routeId);
  // Replacement buses call at rail platforms too, so only `route_type` tells them apart.
  if (!id || routeType !== ROUTE_TYPE_METRO) return null;
  // The name comes from `route_id` because WMATA restyles the name columns between feed versions.
  const name = routeId.charAt(0).toUpperCase() + routeId.slice(1).toLowerCase();
  return { id, name, color: `#${color.toUpperCase()}` };
}
