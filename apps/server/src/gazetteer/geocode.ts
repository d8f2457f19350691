import { type AddressInput, type Position } from '@cpr-alert/core';
import { type SelectQueryBuilder, sql } from 'kysely';

import { type Db, type Tables } from '@/db/schema';
import { HttpError } from '@/http/errors';
import { publishedIds } from '@/imports/sources';
import { nameKey } from '@/imports/words';

import { houseIn, NO_HOUSE, postcodeKey, streetIn } from './address-keys';
import { middleOf } from './patches';
import { distanceToPlaceM, hasGazetteer } from './queries';

const CITY_REACH_M = 10_000;
const FOUND = ['lat', 'lng', 'place', 'region'] as const;

export interface Geocoded extends Position {
  readonly place: string;
  /** The municipality, else the place. */
  readonly region: string;
}

type Rows = SelectQueryBuilder<Tables, 'gazetteer', object>;

/** Namesakes carry their province, as in "Hengelo (Gld)" or "Bergen L", which nobody who lives there types. */
function isCalled(place: string, city: string): boolean {
  const bare = place.replace(/ (\(.*\)|\p{Lu}\p{L}{0,2})$/u, '');
  return [place, bare].map(nameKey).includes(nameKey(city));
}

/** One postcode can serve several villages, or two countries. */
function preferCity<Row extends Geocoded>(rows: Row[], city: string): Row[] {
  const inCity = rows.filter(({ place }) => isCalled(place, city));
  return inCity.length > 0 ? inCity : rows;
}

async function houseOn(street: string, rows: Rows, address: AddressInput): Promise<Geocoded | undefined> {
  const house = houseIn(address.street, street);
  if (!house) return undefined;
  const doors = await rows
    .select([...FOUND, 'suffix'])
    .where('street', '=', street)
    .where('houseNumber', '=', house.houseNumber)
    .orderBy('seq')
    .execute();
  const fit = ({ suffix }: { suffix: string }): number => (house.suffix.startsWith(suffix) ? suffix.length : -1);
  return preferCity(doors, address.city).sort((a, b) => fit(b) - fit(a))[0];
}

async function postcodePoint(rows: Rows, city: string): Promise<Geocoded | undefined> {
  const points = await rows.select(FOUND).where('street', '=', '').where('houseNumber', '=', NO_HOUSE).execute();
  return points.length > 0 ? middleOf(preferCity(points, city)) : undefined;
}

/** As `middleOf`, but in the database, because a postcode can have thousands of houses. */
function middleHouse(rows: Rows): Promise<Geocoded | undefined> {
  const offMean = (axis: keyof Position): ReturnType<typeof sql> =>
    sql`abs(${sql.ref(axis)} - ${rows.select(({ fn }) => fn.avg(axis).as('mean'))})`;
  return rows
    .select(FOUND)
    .orderBy(sql`${offMean('lat')} + ${offMean('lng')}`)
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
}

async function locate(db: Db, address: AddressInput): Promise<Geocoded | undefined> {
  const rows = db
    .selectFrom('gazetteer')
    .where('importId', 'in', publishedIds(db, 'gazetteer'))
    .where('postcode', '=', postcodeKey(address.postcode));
  const known = await rows.select('street').distinct().where('houseNumber', '<>', NO_HOUSE).execute();
  const streets = known.map(({ street }) => street);
  const street = streets.length === 1 ? streets[0] : streetIn(address.street, streets);

  if (street !== undefined) {
    const house = await houseOn(street, rows, address);
    if (house) return house;
    if (street && streets.length > 1) return middleHouse(rows.where('street', '=', street));
  }
  return (await postcodePoint(rows, address.city)) ?? middleHouse(rows);
}

/** The house if the gazetteer has it, else the postcode's point. Never a town centre: that is too far off. */
export async function geocode(db: Db, address: AddressInput): Promise<Geocoded> {
  const { postcode, city } = address;
  const found = await locate(db, address);
  if (!found) {
    throw (await hasGazetteer(db))
      ? new HttpError(
          422,
          'unknown_postcode',
          `Postcode ${postcode} was not found. Check that it is complete, and in the area that this server covers.`
        )
      : new HttpError(422, 'no_gazetteer', 'This server has no address list yet, so it cannot look up addresses.');
  }

  const { lat, lng, place, region } = found;
  const toCityM = isCalled(place, city) ? 0 : await distanceToPlaceM(db, found, nameKey(city));
  if (toCityM !== undefined && toCityM > CITY_REACH_M) {
    throw new HttpError(422, 'city_mismatch', `Postcode ${postcode} is in ${place}, not in ${city}. Check both.`);
  }
  return { lat, lng, place, region };
}
