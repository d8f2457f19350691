import { type Command, Option } from 'commander';

import { describeSetting, environmentName, parseSettings, type SettingName, type Settings } from '@/settings';

const DEFAULTS = parseSettings({});

export const STORE_SETTINGS: SettingName[] = ['dataDir', 'databaseUrl'];
export const SERVER_SETTINGS: SettingName[] = [
  'host',
  'port',
  ...STORE_SETTINGS,
  'dispatchKey',
  'publicUrl',
  'timeZone',
  'country',
  'notifier',
  'trustProxy',
  'logLevel',
  'testEndpoints',
];

/** Gives a command these settings as flags, each backed by its environment variable. */
export function withSettings(command: Command, names: readonly SettingName[]): Command {
  for (const name of names) {
    const fallback = DEFAULTS[name];
    const flag = `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()} ${fallback === false ? '[1|0]' : '<value>'}`;
    const description = describeSetting(name) + (fallback ? ` (default: ${fallback})` : '');
    command.addOption(new Option(flag, description).env(environmentName(name)));
  }
  return command;
}

export function settingsOf(command: Command): Settings {
  return parseSettings(command.optsWithGlobals());
}
