import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

/** Public data that is not in the repository; docs/importing.md says where it comes from. */
export const FILES = [
  { kind: 'gazetteer', name: 'geonames-nl.tsv.gz', rows: 460_724 },
  { kind: 'gazetteer', name: 'bag-zeeland.csv.gz', rows: 246_317 },
  { kind: 'gazetteer', name: 'openaddresses-berlin.csv', rows: 369 },
  { kind: 'aeds', name: 'aeds-delft.geojson', rows: 13 },
  { kind: 'aeds', name: 'aeds-poland.csv', rows: 575 },
  { kind: 'aeds', name: 'aeds-poland.geojson', rows: 5730 },
  { kind: 'aeds', name: 'aeds-switzerland.overpass.json', rows: 1550 },
] as const;
type FileName = (typeof FILES)[number]['name'];

export function pathOf(name: FileName) {
  const folder = process.env.CPR_REAL_DATA;
  if (!folder) throw new Error('CPR_REAL_DATA is not set. It names the folder of the files in docs/importing.md.');
  if (!existsSync(folder)) throw new Error(`CPR_REAL_DATA names ${folder}, which does not exist.`);
  if (!existsSync(path.join(folder, name))) throw new Error(`${name} is missing from CPR_REAL_DATA (${folder}).`);
  return path.join(folder, name);
}

// These read the files without the importers, so that the checks do not share their mistakes.

export function tableOf(name: FileName, separator: string) {
  const bytes = readFileSync(pathOf(name));
  const lines = (name.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString().trim().split(/\r?\n/);
  return lines.map((line) => line.split(separator));
}

export function featuresOf(name: FileName): { id?: string; lat: number; lng: number }[] {
  return JSON.parse(readFileSync(pathOf(name), 'utf8')).features.map(({ id, geometry }) => ({
    id,
    lng: geometry.coordinates[0],
    lat: geometry.coordinates[1],
  }));
}
