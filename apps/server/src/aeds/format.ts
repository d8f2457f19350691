import { dateIn } from '@/imports/dates';
import { MEGABYTE } from '@/imports/file-text';
import { BadRow, type Cells, type Format } from '@/imports/format';
import { codeIn, POSITION_COLUMNS, positionIn, quoted, textIn } from '@/imports/values';
import { nameKey } from '@/imports/words';

import { aedItems } from './json-items';
import { type Access, type AedRow } from './load';

const LONGEST_TEXT = 1000;
const YES = ['yes', 'y', 'true', '1', 'ja', 'waar', 'wahr', 'x'];
const NO = ['no', 'n', 'false', '0', 'nee', 'onwaar', 'nein', 'falsch'];
const PUBLIC = ['', ...YES, 'public', 'permissive', 'openbaar'];
const PRIVATE = [...NO, 'private', 'permit', 'prive', 'privat'];
const OSM_TYPES: Record<string, string> = { n: 'node', w: 'way', r: 'relation' };

/** `node/7` or `n1234567`, but not a list's own `n1`. */
const TYPED_OSM_ID = /^(n|w|r)(?:(?:ode|ay|elation)\/?|(?=\d{6}))(\d+)$/;

const COLUMNS = {
  ...POSITION_COLUMNS,
  id: ['id', 'aedid'],
  osmId: ['osmid'],
  osmType: ['osmtype', 'type'],
  emergency: ['emergency'],
  description: ['locationdescription', 'defibrillatorlocation', 'description', 'omschrijving', 'locatie'],
  location: ['location'],
  name: ['name', 'naam'],
  address: ['address', 'adres', 'addrstreet'],
  houseNumber: ['addrhousenumber'],
  access: ['access', 'toegang'],
  accessNotes: ['accessnotes', 'notes', 'note', 'opmerkingen'],
  indoor: ['indoor', 'binnen'],
  hours: ['openinghours', 'hours', 'openingstijden'],
  open247: ['open247', '247'],
  checked: ['lastcheckedat', 'lastchecked', 'checkdate', 'surveydate'],
};
type Field = keyof typeof COLUMNS;

/** An OpenStreetMap id means the same AED in every file. Any other id does so only within its source. */
function keyOf(cells: Cells<Field>, source: string): string | undefined {
  const [id, osmId, osmType] = [codeIn(cells.id), codeIn(cells.osmId), cells.osmType.toLowerCase()];
  const typed = TYPED_OSM_ID.exec(osmId || id);
  if (typed) return `${OSM_TYPES[typed[1] ?? '']}/${typed[2]}`;
  const isOsmType = Object.values(OSM_TYPES).includes(osmType);
  if (/^\d+$/.test(osmId || (isOsmType ? id : ''))) return `${isOsmType ? osmType : 'node'}/${osmId || id}`;
  return id ? `${source}\n${id}` : undefined;
}

function accessOf(tag: string): Access {
  const values = tag.split(';').map(nameKey);
  if (values.some((value) => PRIVATE.includes(value))) return 'private';
  return values.every((value) => PUBLIC.includes(value)) ? 'public' : 'limited';
}

function notesOf({ access, accessNotes, indoor }: Cells<Field>): string {
  const where = (YES.includes(nameKey(indoor)) && 'Indoors.') || (NO.includes(nameKey(indoor)) && 'Outdoors.');
  const who = { public: access && 'Public access.', limited: `Access: ${access}.`, private: 'Private.' }[
    accessOf(access)
  ];
  return [where, who, accessNotes].filter(Boolean).join(' ');
}

function toAedRow(cells: Cells<Field>, source: string): AedRow {
  const position = positionIn(cells);
  if (cells.emergency && !/defibrillator|aed/i.test(cells.emergency)) {
    throw new BadRow(`it is not an AED: its emergency tag is ${quoted(cells.emergency)}`);
  }
  // OpenStreetMap uses `location` for indoor or outdoor, and other lists for the description.
  const isSide = /^(in|out)door$/i.test(cells.location);
  const indoor = cells.indoor || (isSide ? String(/^in/i.test(cells.location)) : '');
  const address = cells.address && `${cells.address} ${cells.houseNumber}`.trim();
  const parts = [cells.name, cells.description || (isSide ? '' : cells.location), address];

  return {
    ...position,
    key: keyOf(cells, source),
    locationDescription: textIn([...new Set(parts)].filter(Boolean).join(', '), 'description', LONGEST_TEXT),
    accessNotes: textIn(notesOf({ ...cells, indoor }), 'access note', LONGEST_TEXT),
    openingHours: textIn(
      cells.hours || (YES.includes(nameKey(cells.open247)) ? '24/7' : ''),
      'opening hours text',
      LONGEST_TEXT
    ),
    access: accessOf(cells.access),
    isOutdoors: NO.includes(nameKey(indoor)) && !NO.includes(nameKey(cells.open247)),
    lastCheckedAt: dateIn(cells.checked) ?? null,
  };
}

/** For one reading of one file. An AED is worth more than its check date, so a bad date is only noted. */
export function aedFormat(source: string): Format<Field, AedRow> {
  const seen = new Set<string>();
  return {
    columns: COLUMNS,
    required: ['lat', 'lng'],
    multiline: true,
    jsonItems: aedItems,
    maxBytes: 100 * MEGABYTE,
    maxRows: 300_000,

    toRow(cells, note) {
      const row = toAedRow(cells, source);
      const identity = JSON.stringify(row);
      if (seen.has(identity)) throw new BadRow('it repeats an earlier one');
      if (row.key && seen.has(row.key))
        throw new BadRow(`an earlier one has its id ${quoted(cells.osmId || cells.id)}`);
      seen.add(identity).add(row.key ?? identity);
      if (cells.checked && !row.lastCheckedAt) {
        note(`its check date ${quoted(cells.checked)} is left out, as it is not one clear day; write YYYY-MM-DD`);
      }
      return row;
    },
  };
}
