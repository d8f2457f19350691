import { distanceM, EARTH_RADIUS_M, type Position } from '@cpr-alert/core';
import { sql } from 'kysely';

import { type Db } from '@/db/schema';
import { publishedIds } from '@/imports/sources';

import { inSpace, pointsOf, WIDEST_PATCH_M } from './patches';

const WHOLE_EARTH_M = 2 * EARTH_RADIUS_M + 1;
/** A search reads a band of latitude, so it starts narrow. */
const REACHES_M = [3000, 20_000, WHOLE_EARTH_M];
const ROUNDING_SLACK_M = 0.001;

interface Nearest {
  readonly region: string;
  readonly distanceM: number;
}

type Scope = { readonly reachM: number } | { readonly placeKey: string };

/** The nearest anchor is itself a point, so only a patch whose edge is as near as that can hold the nearest one. */
async function nearestPoint(db: Db, position: Position, scope: Scope): Promise<Nearest | undefined> {
  const { x, y, z } = inSpace(position);
  const toAnchor = sql<number>`sqrt((x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z}))`;
  const toEdge = sql<number>`${toAnchor} - ${sql.ref('radiusM')} - ${ROUNDING_SLACK_M}`;

  const published = db.selectFrom('gazetteerPatches').where('importId', 'in', publishedIds(db, 'gazetteer'));
  const reachM = 'reachM' in scope ? scope.reachM : WHOLE_EARTH_M;
  const inScope =
    'placeKey' in scope
      ? published.where('placeKey', '=', scope.placeKey)
      : published.where((eb) => eb.between('z', z - reachM - WIDEST_PATCH_M, z + reachM + WIDEST_PATCH_M));
  const nearestAnchor = inScope.select(sql<number>`min(${toAnchor})`.as('metres')).where(toAnchor, '<=', reachM);
  const patches = await inScope
    .select(['region', 'points', toEdge.as('toEdgeM')])
    .where(toEdge, '<=', nearestAnchor)
    .orderBy('toEdgeM')
    .orderBy('region')
    .execute();

  let nearest: Nearest | undefined;
  for (const { region, points, toEdgeM } of patches) {
    if (nearest && toEdgeM > nearest.distanceM) break;
    const metres = Math.min(...pointsOf(points).map((point) => distanceM(position, point)));
    if (!nearest || metres < nearest.distanceM) nearest = { region, distanceM: metres };
  }
  return nearest;
}

export async function hasGazetteer(db: Db): Promise<boolean> {
  return (await publishedIds(db, 'gazetteer').limit(1).execute()).length > 0;
}

/** The region of the nearest gazetteer point, however far that is. */
export async function regionAt(db: Db, position: Position): Promise<string | null> {
  for (const reachM of REACHES_M) {
    const nearest = await nearestPoint(db, position, { reachM });
    if (nearest) return nearest.region;
  }
  return null;
}

/** To the nearest point of any place of that name; undefined if the gazetteer has none. */
export async function distanceToPlaceM(db: Db, position: Position, placeKey: string): Promise<number | undefined> {
  return (await nearestPoint(db, position, { placeKey }))?.distanceM;
}
