import { MEGABYTE } from '@/imports/file-text';
import { BadRow, type Format } from '@/imports/format';
import { codeIn, POSITION_COLUMNS, positionIn, quoted, textIn, toNumber } from '@/imports/values';

import { postcodeKey } from './address-keys';
import { type GazetteerRow } from './load';

const LONGEST_NAME = 200;
const LONGEST_CODE = 40;

/** Some Dutch lists write "Middelburg (Z.)", which would split one region in two. Only Bergen has a namesake. */
const PROVINCE_MARK = /(?<!^Bergen) \([A-Z]{1,2}\.\)$/;

const COLUMNS = {
  ...POSITION_COLUMNS,
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode', 'plz', 'postleitzahl', 'pc6', 'addrpostcode'],
  street: ['street', 'streetname', 'straat', 'straatnaam', 'openbareruimte', 'strasse', 'addrstreet'],
  number: ['housenumber', 'number', 'huisnummer', 'huisnr', 'hausnummer', 'addrhousenumber'],
  letter: ['houseletter', 'huisletter'],
  addition: ['addition', 'suffix', 'unit', 'huisnummertoevoeging', 'huistoevoeging', 'toevoeging'],
  place: ['city', 'place', 'placename', 'town', 'woonplaats', 'woonplaatsnaam', 'plaats', 'ort', 'addrcity'],
  municipality: ['municipality', 'gemeente', 'gemeentenaam', 'gemeinde', 'adminname2'],
};

/** Country, postcode, place, three levels of name and code, latitude, longitude and accuracy. */
const GEONAMES_HEADER = ['', 'postcode', 'place', '', '', 'municipality', '', '', '', 'lat', 'lon', ''];

function isGeoNames(row: readonly string[]): boolean {
  const isDegrees = (cell = ''): boolean => Math.abs(toNumber(cell.trim())) <= 180;
  return /^[A-Z]{2}$/i.test(row[0]?.trim() ?? '') && isDegrees(row[9]) && isDegrees(row[10]);
}

/** GeoNames postal files, and address tables such as BAG and OpenAddresses. */
export const GAZETTEER_FORMAT: Format<keyof typeof COLUMNS, GazetteerRow> = {
  columns: COLUMNS,
  required: ['postcode', 'lat', 'lng'],
  impliedHeader: (row) => (isGeoNames(row) ? GEONAMES_HEADER : undefined),
  multiline: false,
  maxBytes: 4096 * MEGABYTE,
  maxRows: 30_000_000,

  toRow(cells) {
    const postcode = textIn(codeIn(cells.postcode), 'postcode', LONGEST_CODE);
    if (!postcodeKey(postcode)) throw new BadRow('it has no postcode');
    const houseNumber = cells.number && `${codeIn(cells.number)} ${cells.letter} ${codeIn(cells.addition)}`;
    if (cells.number && !/\d/.test(cells.number))
      throw new BadRow(`its house number ${quoted(cells.number)} has no digits`);
    const { lat, lng } = positionIn(cells);
    return {
      lat,
      lng,
      postcode,
      place: textIn(cells.place, 'place', LONGEST_NAME),
      municipality: textIn(cells.municipality, 'municipality', LONGEST_NAME).replace(PROVINCE_MARK, ''),
      street: textIn(cells.street, 'street', LONGEST_NAME),
      houseNumber: textIn(houseNumber, 'house number', LONGEST_CODE),
    };
  },
};
