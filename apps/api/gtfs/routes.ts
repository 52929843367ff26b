import * as z from 'zod';
import { readRows, type GtfsArchive } from './gtfs-archive';
import type { LineIdentity } from './lines';
import { findRouteLineId, LINE_IDS, NON_REVENUE_ROUTE_ID } from './wmata-ids';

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

/** Lists the lines in the order in which riders see them: those of `LINE_IDS`, then any others. */
export function listLineIdentities(linesByRouteId: LinesByRouteId): LineIdentity[] {
  const lines = [...linesByRouteId.values()].filter(line => line !== null);
  const orderedIds = [...LINE_IDS, ...lines.map(line => line.id)];
  return lines.sort((first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id));
}

function buildLineIdentity(row: RouteRow): LineIdentity | null {
  const { route_id: routeId, route_type: routeType, route_color: color } = row;
  // Replacement buses call at rail platforms too, so only `route_type` tells them apart.
  if (routeType !== ROUTE_TYPE_METRO || routeId === NON_REVENUE_ROUTE_ID) return null;
  // A route without a known line code matches no live train, but riders still get its timetable.
  const id = findRouteLineId(routeId) ?? routeId.toUpperCase();
  // The name comes from `route_id` because WMATA restyles the name columns between feed versions.
  const name = routeId.charAt(0).toUpperCase() + routeId.slice(1).toLowerCase();
  return { id, name, color: `#${color.toUpperCase()}` };
}
