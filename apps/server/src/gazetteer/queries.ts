import { distanceM, inSpace, type Position } from '@cpr-alert/core';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

import { type Db, type Tables } from '@/db/schema';
import { publishedIds } from '@/imports/sources';

import { pointsOf } from './patches';

const ROUNDING_SLACK_M = 0.001;

interface Nearest {
  readonly region: string;
  readonly distanceM: number;
}

type Patches = SelectQueryBuilder<Tables, 'gazetteerPatches', object>;
type Tiles = SelectQueryBuilder<Tables, 'gazetteerTiles', object>;

/** Along the chord, which is never longer than the way over the ground and ranks points the same. */
function toAnchor(position: Position): RawBuilder<number> {
  const { x, y, z } = inSpace(position);
  return sql`sqrt((x - ${x}) * (x - ${x}) + (y - ${y}) * (y - ${y}) + (z - ${z}) * (z - ${z}))`;
}

function toEdge(position: Position): RawBuilder<number> {
  return sql`${toAnchor(position)} - ${sql.ref('radiusM')} - ${ROUNDING_SLACK_M}`;
}

/** An anchor is itself a point, so the nearest point is in a ball whose edge is as near as the nearest anchor. */
function mayHoldNearest(balls: Patches | Tiles, position: Position): Expression<SqlBool> {
  const nearestAnchor = (balls as Tiles).select(sql`min(${toAnchor(position)})`.as('metres'));
  return sql`${toEdge(position)} <= ${nearestAnchor}`;
}

async function nearestPoint(patches: Patches, position: Position): Promise<Nearest | undefined> {
  const contenders = await patches
    .select(['region', 'points', toEdge(position).as('toEdgeM')])
    .where(mayHoldNearest(patches, position))
    .orderBy('toEdgeM')
    .orderBy('region')
    .execute();

  let nearest: Nearest | undefined;
  for (const { region, points, toEdgeM } of contenders) {
    if (nearest && toEdgeM > nearest.distanceM) break;
    const metres = Math.min(...pointsOf(points).map((point) => distanceM(position, point)));
    if (!nearest || metres < nearest.distanceM) nearest = { region, distanceM: metres };
  }
  return nearest;
}

function publishedPatches(db: Db): Patches {
  return db.selectFrom('gazetteerPatches').where('importId', 'in', publishedIds(db, 'gazetteer'));
}

export async function hasGazetteer(db: Db): Promise<boolean> {
  return (await publishedIds(db, 'gazetteer').limit(1).execute()).length > 0;
}

/** The region of the nearest gazetteer point, however far that is. */
export async function regionAt(db: Db, position: Position): Promise<string | null> {
  const tiles = db.selectFrom('gazetteerTiles').where('importId', 'in', publishedIds(db, 'gazetteer'));
  const near = tiles.select('tile').where(mayHoldNearest(tiles, position));
  return (await nearestPoint(publishedPatches(db).where('tile', 'in', near), position))?.region ?? null;
}

/** To the nearest point of any place of that name; undefined if the gazetteer has none. */
export async function distanceToPlaceM(db: Db, position: Position, placeKey: string): Promise<number | undefined> {
  return (await nearestPoint(publishedPatches(db).where('placeKey', '=', placeKey), position))?.distanceM;
}
