import { type AddressInput, type Position, travel } from '@cpr-alert/core';

/** Where test alarms are raised, in a made-up town of one street. */
export const SCENE: Position = { lat: 52.1, lng: 5.1 };
export const SCENE_ADDRESS = 'Testplein 1, Teststad';

const METRES_PER_HOUSE = 10;
const HOUSES = 400;

/** This far from the scene; north unless a bearing is given. */
export function away(metres: number, bearingDegrees: number = 0): Position {
  return travel(SCENE, metres, bearingDegrees);
}

/** The address this far north of the scene, from 10 m to 4 km in steps of 10 m. */
export function addressAt(metres: number): AddressInput {
  return { label: 'Home', street: `Testlaan ${metres / METRES_PER_HOUSE}`, postcode: '9999 ZZ', city: 'Teststad' };
}

export const TOWN_GAZETTEER = Array.from({ length: HOUSES }, (_, index) => ({
  street: 'Testlaan',
  houseNumber: String(index + 1),
  postcode: '9999ZZ',
  place: 'Teststad',
  ...away((index + 1) * METRES_PER_HOUSE),
}));

export const TOWN_GAZETTEER_CSV = [
  'street,number,postcode,city,lat,lon',
  ...TOWN_GAZETTEER.map((row) => [row.street, row.houseNumber, row.postcode, row.place, row.lat, row.lng].join()),
].join('\n');
