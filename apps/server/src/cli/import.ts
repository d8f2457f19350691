import path from 'node:path';

import { Argument, type Command } from 'commander';

import { type ImportKind } from '@/db/imported-tables';
import { type Reporter } from '@/imports/rows';
import { IN_MEMORY, type Settings } from '@/settings';
import { printable } from '@/terminal';
import { UserError } from '@/user-error';

import { settingsOf, STORE_SETTINGS, withSettings } from './options';

const PROGRESS_EVERY_ROWS = 100_000;
const NOUNS: Record<ImportKind, string> = { gazetteer: 'gazetteer row', aeds: 'AED', faq: 'question' };

interface ImportOptions {
  readonly source?: string;
  readonly encoding: string;
}

function say(line: string): void {
  console.log(printable(line));
}

function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

class PrintingReporter implements Reporter {
  skipped = 0;
  #read = 0;

  onRow(): void {
    if (++this.#read % PROGRESS_EVERY_ROWS === 0) console.error(`${this.#read} rows read`);
  }

  onSkip(label: string, reason: string): void {
    this.skipped += 1;
    say(`Skipped ${label}: ${reason}`);
  }

  onNote(note: string): void {
    say(note);
  }
}

async function runImport(kind: ImportKind, file: string, options: ImportOptions, settings: Settings): Promise<void> {
  if (settings.dataDir === IN_MEMORY && !settings.databaseUrl) {
    throw new UserError(`An import into ${IN_MEMORY} would be gone at once. Give the server's --data-dir.`);
  }
  const { openDatabase } = await import('@/db/database');
  const { isStoreFailure } = await import('@/db/dialect');
  const { importFile } = await import('@/imports/import-file');
  const { sourcesOf } = await import('@/imports/sources');

  const source = options.source || path.basename(file);
  const request = { kind, source, path: file, encoding: options.encoding, country: settings.country };
  const reporter = new PrintingReporter();
  const { db } = await openDatabase(settings);
  try {
    const { loaded, neverAssigned } = await importFile(db, request, reporter).catch((cause: Error) => {
      if (!(cause instanceof UserError) && !isStoreFailure(cause)) throw cause;
      const why = cause instanceof UserError ? cause.message : `The database failed: ${cause.message}.`;
      throw new UserError(printable(`${file} was not imported, and nothing changed. ${why}`), { cause });
    });
    say(`Loaded ${counted(loaded, NOUNS[kind])} as source "${source}"; skipped ${reporter.skipped}.`);
    if (neverAssigned !== undefined) {
      say(`${neverAssigned} of them can never be assigned: private, or without opening hours that can be read.`);
    }
    const others = (await sourcesOf(db, kind)).filter(({ name }) => name !== source).map(({ name }) => `"${name}"`);
    if (others.length > 0) say(`Also in use: ${others.join(', ')}. To replace one, give its name as --source.`);
  } finally {
    await db.destroy();
  }
}

export function addImportCommand(program: Command): void {
  const command = program
    .command('import')
    .description('load a gazetteer, AEDs or an FAQ from a file, all or nothing, also beside a running server')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(NOUNS)))
    .argument('<file>', 'CSV, or for AEDs and the FAQ also JSON; plain, gzipped or zipped')
    .option('--source <name>', "replaces what was loaded under this name before (default: the file's name)")
    .option('--encoding <name>', 'of the text, such as windows-1252', 'utf-8')
    .action((kind: ImportKind, file: string, options: ImportOptions) =>
      runImport(kind, file, options, settingsOf(command))
    );
  withSettings(command, [...STORE_SETTINGS, 'country']);
}
