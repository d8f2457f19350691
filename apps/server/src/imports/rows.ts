import { UserError } from '@/user-error';

import { csvEntries } from './csv';
import { type InputFile, textOf } from './file-text';
import { BadRow, type Entry, type Format } from './format';
import { jsonEntries } from './json';

const HEAD_LENGTH = 64 * 1024;
const JSON_START = /^\s*(\{|\[\s*([[\]{"]|null|-?\d+\s*[,\]]))/;

export interface Reporter {
  onRow(): void;
  onSkip(label: string, reason: string): void;
  /** Of something that was left out of usable rows. */
  onNote(note: string): void;
}

/** The content decides how a file is read, whatever its name. */
async function entriesOf<Field extends string>(
  format: Format<Field, unknown>,
  text: AsyncGenerator<string>,
  reporter: Reporter
): Promise<AsyncIterable<Entry<Field>>> {
  let head = '';
  while (head.length < HEAD_LENGTH) {
    const next = await text.next();
    if (next.done) break;
    head += next.value;
  }
  if (!head.trim()) throw new UserError('It is empty.');
  if (head.slice(0, 2).includes('\0')) throw new UserError('It is not text, or it needs --encoding utf-16le.');

  async function* whole(): AsyncGenerator<string> {
    yield head;
    yield* text;
  }
  return JSON_START.test(head)
    ? jsonEntries(format, whole())
    : csvEntries(format, head, whole(), (note) => reporter.onNote(note));
}

/** The usable rows of a file. It throws if the file is refused or has none, which makes the import change nothing. */
export async function* rowsOf<Field extends string, Row>(
  format: Format<Field, Row>,
  file: InputFile,
  reporter: Reporter
): AsyncGenerator<Row> {
  const text = textOf(file, format.maxBytes);
  let hasRows = false;
  let firstProblem = '';
  const skip = (label: string, reason: string): void => {
    firstProblem ||= `: ${label} was skipped because ${reason}`;
    reporter.onSkip(label, reason);
  };

  try {
    for await (const entry of await entriesOf(format, text, reporter)) {
      if ('problem' in entry) {
        skip(entry.label, entry.problem);
        continue;
      }
      try {
        yield format.toRow(entry.cells, (note) => reporter.onNote(`Kept ${entry.label}, but ${note}`));
        hasRows = true;
        reporter.onRow();
      } catch (error) {
        if (!(error instanceof BadRow)) throw error;
        skip(entry.label, error.message);
      }
    }
  } finally {
    await text.return(undefined);
  }
  if (!hasRows) throw new UserError(`It has no usable row${firstProblem}.`);
}
