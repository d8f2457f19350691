import { UserError } from '@/user-error';

import { cellsOf, type Entry, type Format, layoutOf } from './format';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function toText(value: unknown): string {
  return typeof value === 'object' || value === undefined ? '' : String(value);
}

async function documentOf(text: AsyncIterable<string>): Promise<unknown> {
  let whole = '';
  for await (const piece of text) whole += piece;
  try {
    return JSON.parse(whole);
  } catch (error) {
    throw new UserError(`It is not valid JSON: ${(error as Error).message}.`);
  }
}

/** An item's keys are matched like a table's column names. */
export async function* jsonEntries<Field extends string>(
  format: Format<Field, unknown>,
  text: AsyncIterable<string>
): AsyncGenerator<Entry<Field>> {
  if (!format.jsonItems) throw new UserError('It is JSON, and this import reads only tables such as CSV.');
  let number = 0;
  for (const item of format.jsonItems(await documentOf(text))) {
    if (++number > format.maxRows) throw new UserError(`It has more than the limit of ${format.maxRows} items.`);
    const label = `item ${number}`;
    yield typeof item === 'string'
      ? { label, problem: item }
      : { label, cells: cellsOf(layoutOf(format, Object.keys(item)), Object.values(item).map(toText)) };
  }
}
