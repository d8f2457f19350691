import { inSpace, type Position } from '@cpr-alert/core';

const CELL_M = 2000;
/** Cells this far apart share a key, which keeps keys small integers. The distance check tells their points apart. */
const CELLS_PER_AXIS = 1024;
const ROUNDING_SLACK_M = 0.001;

/** A cell lists x, y, z and the item of each point in turn, so that a search reads one run of memory. */
const STRIDE = 4;

function cellIndex(metres: number): number {
  return Math.floor(metres / CELL_M);
}

function cellKey(i: number, j: number, k: number): number {
  const wrap = CELLS_PER_AXIS - 1;
  return ((i & wrap) * CELLS_PER_AXIS + (j & wrap)) * CELLS_PER_AXIS + (k & wrap);
}

/** Finds numbered items by place. Its cells are cubes in space, so the poles and the 180th meridian are ordinary. */
export class Grid {
  readonly #cells = new Map<number, number[]>();

  /** An item may be at several positions. */
  add(item: number, position: Position): void {
    const { x, y, z } = inSpace(position);
    const key = cellKey(cellIndex(x), cellIndex(y), cellIndex(z));
    const cell = this.#cells.get(key);
    if (cell) cell.push(x, y, z, item);
    else this.#cells.set(key, [x, y, z, item]);
  }

  remove(item: number, position: Position): void {
    const { x, y, z } = inSpace(position);
    const key = cellKey(cellIndex(x), cellIndex(y), cellIndex(z));
    const cell = this.#cells.get(key) ?? [];
    for (let at = 0; at < cell.length; at += STRIDE) {
      if (cell[at + 3] !== item || cell[at] !== x || cell[at + 1] !== y || cell[at + 2] !== z) continue;
      for (let offset = 0; offset < STRIDE; offset++) cell[at + offset] = cell[cell.length - STRIDE + offset] as number;
      cell.length -= STRIDE;
      if (cell.length === 0) this.#cells.delete(key);
      return;
    }
  }

  /** The item of every point within the radius, and perhaps of some a hair beyond: it measures the chord. */
  near(centre: Position, radiusM: number): number[] {
    const found: number[] = [];
    const { x, y, z } = inSpace(centre);
    const reach = radiusM + ROUNDING_SLACK_M;

    for (let i = cellIndex(x - reach); i <= cellIndex(x + reach); i++) {
      for (let j = cellIndex(y - reach); j <= cellIndex(y + reach); j++) {
        for (let k = cellIndex(z - reach); k <= cellIndex(z + reach); k++) {
          const cell = this.#cells.get(cellKey(i, j, k));
          for (let at = 0; cell && at < cell.length; at += STRIDE) {
            const dx = (cell[at] as number) - x;
            const dy = (cell[at + 1] as number) - y;
            const dz = (cell[at + 2] as number) - z;
            if (dx * dx + dy * dy + dz * dz <= reach * reach) found.push((cell[at + 3] as number) | 0);
          }
        }
      }
    }
    return found;
  }
}
