import { type Position } from '@cpr-alert/core';

import { BadRow, type Cells } from './format';

const LONGEST_QUOTE = 40;
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

export const POSITION_COLUMNS = {
  lat: ['lat', 'latitude', 'y', 'breedtegraad', 'breitengrad'],
  lng: ['lon', 'longitude', 'x', 'lng', 'long', 'lengtegraad', 'langengrad'],
};

/** A file's text inside a message. */
export function quoted(text: string): string {
  return `"${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}"`;
}

/** Reads a decimal point or a decimal comma. None of our numbers is large enough to have a thousands separator. */
export function toNumber(text: string): number {
  const plain = text.normalize('NFKC').replace('−', '-');
  return DECIMAL.test(plain) ? Number(plain.replace(',', '.')) : NaN;
}

export function numberIn(text: string, name: string): number {
  const number = toNumber(text);
  if (Number.isFinite(number)) return number;
  throw new BadRow(text ? `its ${name} ${quoted(text)} is not a decimal number` : `it has no ${name}`);
}

/** Tools that take a column of codes for numbers write 14 as 14.0. */
export function codeIn(text: string): string {
  return text.replace(/^(\d+)\.0$/, '$1');
}

function degreesIn(text: string, name: string, limit: number): number {
  const degrees = numberIn(text, name);
  if (Math.abs(degrees) <= limit) return degrees;
  throw new BadRow(`its ${name} ${quoted(text)} is not in degrees (WGS84) from -${limit} to ${limit}`);
}

export function positionIn(cells: Cells<keyof Position>): Position {
  const position = { lat: degreesIn(cells.lat, 'latitude', 90), lng: degreesIn(cells.lng, 'longitude', 180) };
  if (position.lat === 0 && position.lng === 0) throw new BadRow('its position is 0, 0, which stands for unknown');
  return position;
}

/** Text that either database can hold. */
export function textIn(text: string, name: string, maxLength: number): string {
  if (text.length > maxLength) throw new BadRow(`its ${name} is longer than ${maxLength} characters`);
  if (/[\0\p{Cs}]/u.test(text)) throw new BadRow(`its ${name} holds a NUL or broken Unicode`);
  return text.replace(/\r\n?/g, '\n').normalize();
}
