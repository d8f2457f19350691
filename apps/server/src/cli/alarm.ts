import { randomUUID } from 'node:crypto';

import { END_REASONS, type Report } from '@cpr-alert/core';
import { type Command, InvalidArgumentError, Option } from 'commander';

import { controlRoomAt } from './control-room';
import { settingsOf, withSettings } from './options';
import { describeReport } from './report-text';

interface RaiseOptions {
  lat: number;
  lng: number;
  address: string;
  incident?: string;
  cpr?: number;
  aed?: number;
}

function parseNumber(text: string): number {
  if (!/^[+-]?\d+([.,]\d+)?$/.test(text.trim())) throw new InvalidArgumentError('It must be a number.');
  return Number(text.replace(',', '.'));
}

async function printReport(command: Command, path: string, body?: object): Promise<void> {
  const { url, json } = command.opts<{ url?: string; json?: boolean }>();
  const report = await controlRoomAt(settingsOf(command), url)<Report>(`/dispatch/alarms${path}`, body);
  console.log(json ? JSON.stringify(report) : describeReport(report));
}

export function addAlarmCommand(program: Command): void {
  const alarm = program.command('alarm').description('a control room in the terminal');
  const subcommand = (usage: string, description: string): Command =>
    withSettings(alarm.command(usage).description(description), ['host', 'port', 'dataDir', 'dispatchKey'])
      .option('--url <url>', "the server's address, in place of host and port")
      .option('--json', 'print the report as JSON');

  subcommand('raise', 'alert the volunteers near a victim')
    .requiredOption('--lat <degrees>', "the victim's latitude", parseNumber)
    .requiredOption('--lng <degrees>', "the victim's longitude", parseNumber)
    .requiredOption('--address <text>', 'the address, shown to volunteers as written')
    .option('--incident <id>', "the control room's own id; repeating it alerts nobody twice (default: a new one)")
    .option('--cpr <count>', 'volunteers needed for CPR (default: 3)', parseNumber)
    .option('--aed <count>', 'volunteers needed to fetch an AED (default: 1)', parseNumber)
    .action(({ lat, lng, address, incident, cpr, aed }: RaiseOptions, command: Command) =>
      printReport(command, '', {
        incidentId: incident ?? `cli-${randomUUID().slice(0, 13)}`,
        victimLat: lat,
        victimLng: lng,
        victimAddressText: address,
        requiredCpr: cpr,
        requiredAed: aed,
      })
    );

  subcommand('show <id>', 'see who was alerted and who is coming').action((id: string, _, command: Command) =>
    printReport(command, `/${encodeURIComponent(id)}`)
  );

  subcommand('end <id>', 'end an alarm and tell everyone why')
    .addOption(new Option('--reason <reason>', 'why it ends').choices(END_REASONS).makeOptionMandatory())
    .action((id: string, { reason }: { reason: string }, command: Command) =>
      printReport(command, `/${encodeURIComponent(id)}/end`, { reason })
    );
}
