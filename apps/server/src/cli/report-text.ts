import { type Channel, type IneligibleReason, type LeftOut, type Report } from '@cpr-alert/core';

import { printable, table } from '@/terminal';

export const LEFT_OUT_REASONS: Record<IneligibleReason, string> = {
  not_registered: 'not registered yet',
  certificate_expired: 'CPR certificate expired',
  paused: 'paused',
  off_duty: 'not available at this hour',
  busy: 'on another alarm',
};

const CHANNEL_NAMES: Record<Channel, string> = { push: 'push', sms: 'SMS', voice: 'voice call' };

function describeLeftOut(leftOut: LeftOut): string {
  const counts = Object.entries(leftOut) as [IneligibleReason, number][];
  const total = counts.reduce((sum, [, count]) => sum + count, 0);
  const reasons = counts.map(([reason, count]) => [String(count), LEFT_OUT_REASONS[reason]]);
  return total === 0 ? 'Nobody in range was left out.' : `${total} in range left out:\n${table(reasons)}`;
}

export interface ReportView {
  readonly nameOf?: (volunteerId: string) => string;
  readonly mostRows?: number;
}

export function describeReport(report: Report, { nameOf = (id) => id, mostRows = Infinity }: ReportView = {}): string {
  const { id, incidentId, state, closeReason, counts, recipients, requiredCpr, requiredAed, radiusM } = report;
  const rows = recipients
    .slice(0, mostRows)
    .map(({ volunteerId, distanceM, locatedBy, channel, task, response, arrivedAt }) => [
      nameOf(volunteerId),
      `${distanceM} m`.padStart('Distance'.length),
      locatedBy === 'fix' ? 'fresh fix' : 'address',
      CHANNEL_NAMES[channel],
      task === 'aed' ? 'fetch AED' : 'CPR',
      response === 'accepted' && arrivedAt ? 'arrived' : response.replace('none', 'none yet').replaceAll('_', ' '),
    ]);

  return [
    `Alarm ${id} (incident ${printable(incidentId)}) is ${state}${closeReason ? `: ${closeReason}` : ''}.`,
    `${counts.alerted} alerted within ${radiusM} m. Accepted: ${counts.acceptedCpr} of ${requiredCpr} for CPR, ` +
      `${counts.acceptedAed} of ${requiredAed} for an AED. Arrived: ${counts.arrived}.`,
    rows.length > 0 && `\n${table([['Volunteer', 'Distance', 'Found by', 'Channel', 'Task', 'Answer'], ...rows])}`,
    recipients.length > rows.length && `  and ${recipients.length - rows.length} more, farther away`,
    `\n${describeLeftOut(report.leftOut)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
