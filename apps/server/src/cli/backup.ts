import { existsSync, rmSync, writeFileSync } from 'node:fs';

import { type Command } from 'commander';

import { type Settings } from '@/settings';
import { UserError } from '@/user-error';

import { settingsOf, STORE_SETTINGS, withSettings } from './options';

async function backUp({ dataDir, databaseUrl }: Settings, target: string): Promise<void> {
  const { sqliteFile } = await import('@/db/database');
  const { copySqlite } = await import('@/db/sqlite');
  const source = sqliteFile(dataDir);
  if (databaseUrl) throw new UserError('This command backs up SQLite. For PostgreSQL, use pg_dump.');
  if (!existsSync(source)) throw new UserError(`There is no database at ${source}. Check CPR_DATA_DIR.`);
  if (existsSync(target)) throw new UserError(`${target} exists already, and a backup never overwrites.`);

  try {
    writeFileSync(target, '', { flag: 'wx', mode: 0o600 });
    copySqlite(source, target);
  } catch (cause) {
    rmSync(target, { force: true });
    throw new UserError(`Cannot write ${target}: ${(cause as Error).message}`, { cause });
  }
  console.log(`Backed up to ${target}. To restore it, copy it into an empty data folder as ${sqliteFile('')}.`);
}

export function addBackupCommand(program: Command): void {
  const command = program.command('backup <file>').description('copy the SQLite database, also while the server runs');
  withSettings(command, STORE_SETTINGS).action((file: string) => backUp(settingsOf(command), file));
}
