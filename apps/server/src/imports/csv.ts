import { pipeline } from 'node:stream';

import { CsvError, type Options, Parser } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';

import { UserError } from '@/user-error';

import { cellsOf, type Entry, type Format, type Layout, layoutOf } from './format';
import { quoted } from './values';
import { nameKey } from './words';

const LONGEST_LINE = 64 * 1024;
const HEADER_WITHIN_ROWS = 50;
const DELIMITERS = ['\t', ';', ',', '|'];
const DIALECT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: LONGEST_LINE,
};

interface Header<Field extends string> {
  readonly delimiter: string;
  readonly names: readonly string[];
  readonly layout: Layout<Field>;
  readonly rowsBeforeData: number;
}

/** Gives each row with the count so far, empty lines included. The parser's `info` option does too, at far more cost. */
class CountingParser extends Parser {
  override push(row: string[] | null): boolean {
    return super.push(row && { row, rowsRead: this.info.records + this.info.empty_lines });
  }
}

function assertDistinct({ names, layout }: Header<string>): void {
  const used = layout.flatMap(([, positions]) => positions.map((position) => names[position] ?? ''));
  const doubled = used.find((name) => names.filter((other) => nameKey(other) === nameKey(name)).length > 1);
  if (doubled) throw new UserError(`Two columns are called ${quoted(doubled)}. Remove or rename one.`);
}

/** The first row that names every required column, under whichever separator makes it do so. */
function findHeader<Field extends string>(format: Format<Field, unknown>, head: string): Header<Field> {
  let missing = format.required;
  for (const delimiter of DELIMITERS) {
    const rows = parseAll(head, { ...DIALECT, delimiter, to: HEADER_WITHIN_ROWS, skip_records_with_error: true });
    for (const [index, row] of rows.entries()) {
      const implied = format.impliedHeader?.(row);
      const names = implied ?? row;
      const layout = layoutOf(format, names);
      const absent = format.required.filter((field) => !layout.some(([name, at]) => name === field && at.length > 0));
      if (absent.length === 0) return { delimiter, names, layout, rowsBeforeData: implied ? 0 : index + 1 };
      if (absent.length < missing.length) missing = absent;
    }
  }
  const wanted = missing.map((field) => format.columns[field].slice(0, 3).join(' or '));
  throw new UserError(
    `No header in its first ${HEADER_WITHIN_ROWS} rows has a column for: ${wanted.join('; ')}. The columns are listed in docs/importing.md.`
  );
}

/** The parser's own limit leaves out the separators, so a line of nothing else would pass it. */
async function* withinLineLimit(text: AsyncIterable<string>): AsyncGenerator<string> {
  let length = 0;
  for await (const piece of text) {
    const firstBreak = piece.search(/[\r\n]/);
    length += firstBreak < 0 ? piece.length : firstBreak;
    if (length > LONGEST_LINE) throw new UserError(`A line is longer than the limit of ${LONGEST_LINE} characters.`);
    if (firstBreak >= 0) length = piece.length - 1 - Math.max(piece.lastIndexOf('\n'), piece.lastIndexOf('\r'));
    yield piece;
  }
}

function unclosedQuote(row: number): UserError {
  return new UserError(`Row ${row} opens a quote (") that runs on past its line, and would swallow the rows after it.`);
}

/** Empty cells past the header are harmless, unless they come from an unquoted "52,01" that split in two. */
function isTooWide(row: readonly string[], width: number): boolean {
  return (
    row.length > width && (row.slice(width).some((cell) => cell.trim()) || !row.some((cell) => /\d[.,]\d/.test(cell)))
  );
}

/** Rows are numbered as a spreadsheet shows them. `head` is the start of `text`. */
export async function* csvEntries<Field extends string>(
  format: Format<Field, unknown>,
  head: string,
  text: AsyncIterable<string>,
  onNote: (note: string) => void
): AsyncGenerator<Entry<Field>> {
  const header = findHeader(format, head.slice(0, 2 * LONGEST_LINE));
  assertDistinct(header);
  const { delimiter, names, layout, rowsBeforeData } = header;
  const runaway = format.multiline ? /^"[^]*[\r\n]/ : /[\r\n]/;
  // The parser builds a costly error for each row that is not as wide as its first, so a title must not come first.
  async function* primed(): AsyncGenerator<string> {
    yield `${delimiter.repeat(names.length - 1)}\n`;
    yield* withinLineLimit(text);
  }
  const parser = pipeline(
    primed(),
    new CountingParser({ ...DIALECT, delimiter, skip_empty_lines: true }),
    () => undefined
  );

  const unused = names.filter(
    (name, index) => name.trim() && !layout.some(([, positions]) => positions.includes(index))
  );
  if (unused.length > 0) onNote(`These columns are not used: ${unused.map(quoted).join(', ')}`);

  try {
    for await (const { row, rowsRead } of parser as AsyncIterable<{ row: string[]; rowsRead: number }>) {
      const number = rowsRead - 1;
      if (number > format.maxRows) throw new UserError(`It has more than the limit of ${format.maxRows} rows.`);
      if (number <= rowsBeforeData || !row.some((cell) => cell.trim())) continue;
      if (row.some((cell) => runaway.test(cell))) throw unclosedQuote(number);

      const label = `row ${number}`;
      yield isTooWide(row, names.length)
        ? {
            label,
            problem: `it has ${row.length} cells and the header ${names.length}; quote a cell that holds ${quoted(delimiter)}`,
          }
        : { label, cells: cellsOf(layout, row) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines);
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw unclosedQuote(row);
    if (error.code !== 'CSV_MAX_RECORD_SIZE') throw new UserError(`Row ${row} is not valid CSV. ${error.message}`);
    throw new UserError(
      `Row ${row} is longer than the limit of ${LONGEST_LINE} characters, or leaves a quote (") open.`
    );
  }
}
