import { inSpace, type Position } from '@cpr-alert/core';

const CELL_M = 2000;
/** Cells this far apart share a key, which keeps keys small integers. The distance check tells their points apart. */
const CELLS_PER_AXIS = 1024;
const ROUNDING_SLACK_M = 0.001;

interface Cell<Item> {
  readonly items: Item[];
  /** x, y and z of each item's point in turn, so that a search reads one run of memory. */
  readonly points: number[];
}

function cellIndex(metres: number): number {
  return Math.floor(metres / CELL_M);
}

function cellKey(i: number, j: number, k: number): number {
  const wrap = CELLS_PER_AXIS - 1;
  return ((i & wrap) * CELLS_PER_AXIS + (j & wrap)) * CELLS_PER_AXIS + (k & wrap);
}

/** Finds items by place. Its cells are cubes in space, so the poles and the 180th meridian are nothing special. */
export class Grid<Item> {
  readonly #cells = new Map<number, Cell<Item>>();

  /** An item may be at several positions. */
  add(item: Item, position: Position): void {
    const { x, y, z } = inSpace(position);
    const key = cellKey(cellIndex(x), cellIndex(y), cellIndex(z));
    const cell = this.#cells.get(key) ?? { items: [], points: [] };
    if (cell.items.length === 0) this.#cells.set(key, cell);
    cell.items.push(item);
    cell.points.push(x, y, z);
  }

  remove(item: Item, position: Position): void {
    const { x, y, z } = inSpace(position);
    const key = cellKey(cellIndex(x), cellIndex(y), cellIndex(z));
    const cell = this.#cells.get(key);
    if (!cell) return;
    const { items, points } = cell;
    for (let index = items.indexOf(item); index >= 0; index = items.indexOf(item, index + 1)) {
      if (points[3 * index] !== x || points[3 * index + 1] !== y || points[3 * index + 2] !== z) continue;
      items.copyWithin(index, -1).length -= 1;
      points.copyWithin(3 * index, -3).length -= 3;
      if (items.length === 0) this.#cells.delete(key);
      return;
    }
  }

  /** The item of every point within the radius, and perhaps of some a hair beyond: it measures the chord. */
  near(centre: Position, radiusM: number): Item[] {
    const found: Item[] = [];
    const { x, y, z } = inSpace(centre);
    const reach = radiusM + ROUNDING_SLACK_M;

    for (let i = cellIndex(x - reach); i <= cellIndex(x + reach); i++) {
      for (let j = cellIndex(y - reach); j <= cellIndex(y + reach); j++) {
        for (let k = cellIndex(z - reach); k <= cellIndex(z + reach); k++) {
          const cell = this.#cells.get(cellKey(i, j, k));
          if (!cell) continue;
          const { items, points } = cell;
          for (let index = 0; index < items.length; index++) {
            const dx = (points[3 * index] as number) - x;
            const dy = (points[3 * index + 1] as number) - y;
            const dz = (points[3 * index + 2] as number) - z;
            if (dx * dx + dy * dy + dz * dz <= reach * reach) found.push(items[index] as Item);
          }
        }
      }
    }
    return found;
  }
}
