import { distanceM, inSpace, type Position } from '@cpr-alert/core';

import { type Staged } from '@/imports/staging';
import { nameKey } from '@/imports/words';

const CELL_DEGREES = 0.03;
const TILE_DEGREES = 0.3;
const POINTS_PER_PATCH = 500;
/** Bounds an import's memory, whatever the order of its file. */
const MOST_POINTS_HELD = 500_000;
const MOST_PATCHES_HELD = 50_000;
const UNITS_PER_DEGREE = 1e7;
const BYTES_PER_POINT = 8;

type Patch = Staged<'gazetteerPatches'>;

interface Disc extends Position {
  readonly radiusM?: number;
}

interface OpenPatch {
  readonly place: string;
  readonly region: string;
  /** Latitude and longitude of each point in turn. */
  readonly units: number[];
}

export function pointsOf(packed: Buffer): Position[] {
  const points: Position[] = [];
  for (let at = 0; at < packed.length; at += BYTES_PER_POINT) {
    points.push({ lat: packed.readInt32LE(at) / UNITS_PER_DEGREE, lng: packed.readInt32LE(at + 4) / UNITS_PER_DEGREE });
  }
  return points;
}

/** The one of some points, at least one, that lies nearest to their mean. */
export function middleOf<Point extends Position>(points: readonly Point[]): Point {
  const mean = (axis: keyof Position): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const centre = { lat: mean('lat'), lng: mean('lng') };
  return points.reduce((best, point) => (distanceM(point, centre) < distanceM(best, centre) ? point : best));
}

function enclose(discs: readonly Disc[]): Required<Disc> {
  const { lat, lng } = middleOf(discs);
  const reach = (disc: Disc): number => distanceM(disc, { lat, lng }) + (disc.radiusM ?? 0);
  return { lat, lng, radiusM: discs.reduce((widest, disc) => Math.max(widest, reach(disc)), 0) };
}

function tileOf({ lat, lng }: Position): number {
  return Math.floor((lat + 90) / TILE_DEGREES) * 10_000 + Math.floor((lng + 180) / TILE_DEGREES);
}

/** Groups a stream of points into patches and those into tiles: a two-level tree that any database can search. */
export class Patcher {
  readonly #open = new Map<string, OpenPatch>();
  readonly #discsByTile = new Map<number, Disc[]>();
  #pointsHeld = 0;

  /** Yields the patches that this point completes. */
  *add({ lat, lng }: Position, place: string, region: string): Generator<Patch> {
    const key = `${Math.floor(lat / CELL_DEGREES)} ${Math.floor(lng / CELL_DEGREES)} ${place}\n${region}`;
    const patch = this.#open.get(key) ?? { place, region, units: [] };
    if (patch.units.length === 0) this.#open.set(key, patch);
    patch.units.push(Math.round(lat * UNITS_PER_DEGREE), Math.round(lng * UNITS_PER_DEGREE));
    this.#pointsHeld += 1;

    if (patch.units.length === 2 * POINTS_PER_PATCH) {
      this.#open.delete(key);
      this.#pointsHeld -= POINTS_PER_PATCH;
      yield this.#close(patch);
    }
    if (this.#pointsHeld >= MOST_POINTS_HELD || this.#open.size >= MOST_PATCHES_HELD) yield* this.drain();
  }

  *drain(): Generator<Patch> {
    for (const patch of this.#open.values()) yield this.#close(patch);
    this.#open.clear();
    this.#pointsHeld = 0;
  }

  /** Complete once the patches are drained. */
  *tiles(): Generator<Staged<'gazetteerTiles'>> {
    for (const [tile, discs] of this.#discsByTile) {
      const disc = enclose(discs);
      yield { tile, ...inSpace(disc), radiusM: disc.radiusM };
    }
  }

  #close({ place, region, units }: OpenPatch): Patch {
    const points = Buffer.alloc(4 * units.length);
    units.forEach((value, index) => points.writeInt32LE(value, 4 * index));
    const disc = enclose(pointsOf(points));
    const tile = tileOf(disc);
    const discs = this.#discsByTile.get(tile) ?? [];
    if (discs.push(disc) === 1) this.#discsByTile.set(tile, discs);
    return { tile, ...inSpace(disc), radiusM: disc.radiusM, placeKey: nameKey(place), region, points };
  }
}
