#!/usr/bin/env node
import { Command } from 'commander';

import { UserError } from '@/user-error';
import { VERSION } from '@/version';

import { addAlarmCommand } from './alarm';
import { addBackupCommand } from './backup';
import { addDemoCommands } from './demo';
import { addImportCommand } from './import';
import { addServeCommand } from './serve';

const program = new Command('cpr-alert')
  .description('Sends the nearest trained volunteers to a person in cardiac arrest')
  .version(VERSION);
for (const addCommand of [addDemoCommands, addServeCommand, addImportCommand, addAlarmCommand, addBackupCommand]) {
  addCommand(program);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof UserError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
