import { nameKey, wordsOf } from '@/imports/words';

/** The house number of a row that stands for a whole postcode. Its street is empty. */
export const NO_HOUSE = -1;

export interface House {
  readonly houseNumber: number;
  readonly suffix: string;
}

const HOUSE_NUMBER = /^\d{1,9}$/;
const STREET_ENDING = /(straat|strasse|street|str)$/;
const LEADING_ORDINAL = /^\s*\d+(e|de|ste|st|nd|rd|th)\s/i;

/** Leading zeros are dropped, because spreadsheets drop them from files. */
export function postcodeKey(postcode: string): string {
  return nameKey(postcode).replace(/^0+(?=\d+$)/, '');
}

function streetWords(text: string): string[] {
  return wordsOf(text).map((word) => word.replace(STREET_ENDING, 'st'));
}

export function streetKey(street: string): string {
  return streetWords(street).join(' ');
}

/** The longest of the street keys that the typed line holds as whole words, however it is spaced. */
export function streetIn(line: string, streets: readonly string[]): string | undefined {
  const words = streetWords(line);
  const joined = words.join('');
  const edges = [0];
  for (const word of words) edges.push((edges.at(-1) ?? 0) + word.length);

  const isNamed = (street: string): boolean => {
    const name = street.replaceAll(' ', '');
    return edges.some((start) => joined.startsWith(name, start) && edges.includes(start + name.length));
  };
  return streets.filter(isNamed).sort((a, b) => b.length - a.length)[0];
}

/** The first number that is not part of the street's name ("Plein 1940 2"), with what follows it. */
export function houseIn(line: string, street = ''): House | undefined {
  const words = wordsOf(line);
  const numbers = [...words.keys()].filter((index) => HOUSE_NUMBER.test(words[index] ?? ''));
  const inName = street.split(' ').filter((word) => HOUSE_NUMBER.test(word));
  const ordinal = LEADING_ORDINAL.test(line) && words[0];
  if (ordinal && !inName.includes(ordinal)) inName.push(ordinal);

  for (const word of inName) {
    const found = numbers.findIndex((index) => words[index] === word);
    if (found >= 0 && numbers.length > 1) numbers.splice(found, 1);
  }
  const [first] = numbers;
  return first === undefined
    ? undefined
    : { houseNumber: Number(words[first]), suffix: words.slice(first + 1).join('') };
}
