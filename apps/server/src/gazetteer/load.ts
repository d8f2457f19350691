import { type Position } from '@cpr-alert/core';

import { type Db } from '@/db/schema';
import { type Rows, Staging } from '@/imports/staging';

import { houseIn, NO_HOUSE, postcodeKey, streetKey } from './address-keys';
import { Patcher } from './patches';

/** A house, or without a house number the point of a whole postcode. */
export interface GazetteerRow extends Position {
  readonly postcode: string;
  readonly place: string;
  readonly municipality?: string;
  readonly street?: string;
  /** With its suffix, such as `14D-1`. */
  readonly houseNumber?: string;
}

/** Replaces what the source held, all or nothing. Resolves to the number of rows. */
export function loadGazetteer(db: Db, source: string, rows: Rows<GazetteerRow>): Promise<number> {
  return Staging.replace(db, { kind: 'gazetteer', name: source }, async (staging) => {
    const patcher = new Patcher();
    let count = 0;
    for await (const row of rows) {
      const house = row.houseNumber ? houseIn(row.houseNumber) : undefined;
      const place = row.place || row.municipality || row.postcode;
      const region = row.municipality || place;
      await staging.add('gazetteer', {
        postcode: postcodeKey(row.postcode),
        street: house ? streetKey(row.street ?? '') : '',
        houseNumber: house?.houseNumber ?? NO_HOUSE,
        suffix: house?.suffix ?? '',
        place,
        region,
        lat: row.lat,
        lng: row.lng,
      });
      for (const patch of patcher.add(row, place, region)) await staging.add('gazetteerPatches', patch);
      count += 1;
    }
    for (const patch of patcher.drain()) await staging.add('gazetteerPatches', patch);
    for (const tile of patcher.tiles()) await staging.add('gazetteerTiles', tile);
    return count;
  });
}
