import { z } from 'zod';

import { ALARM_STATES, CHANNELS, CLOSE_REASONS, END_REASONS, RESPONSES } from '../alarm/model';
import { INELIGIBLE_REASONS } from '../eligibility';
import { TASKS } from '../tasks';
import { instantSchema, latitudeSchema, longitudeSchema, verbatimText } from './fields';

const MOST_REQUIRED = 1000;

export const alarmInputSchema = z.object({
  incidentId: verbatimText(500).min(1),
  victimLat: latitudeSchema,
  victimLng: longitudeSchema,
  victimAddressText: verbatimText(500),
  requiredCpr: z.int().min(1).max(MOST_REQUIRED).default(3),
  requiredAed: z.int().min(0).max(MOST_REQUIRED).default(1),
});
export type AlarmInput = z.infer<typeof alarmInputSchema>;

export const endInputSchema = z.object({ reason: z.enum(END_REASONS) });

export const reportSchema = z.object({
  id: z.string(),
  incidentId: z.string(),
  createdAt: instantSchema,
  state: z.enum(ALARM_STATES),
  closeReason: z.enum(CLOSE_REASONS).nullable(),
  round: z.int(),
  radiusM: z.int(),
  requiredCpr: z.int(),
  requiredAed: z.int(),
  counts: z.object({ alerted: z.int(), acceptedCpr: z.int(), acceptedAed: z.int(), arrived: z.int() }),
  leftOut: z.partialRecord(z.enum(INELIGIBLE_REASONS), z.int()),
  recipients: z.array(
    z.object({
      volunteerId: z.string(),
      locatedBy: z.enum(['fix', 'address']),
      channel: z.enum(CHANNELS),
      task: z.enum(TASKS),
      aedId: z.string().nullable(),
      distanceM: z.int(),
      response: z.enum(RESPONSES),
      arrivedAt: instantSchema.nullable(),
    })
  ),
});
export type Report = z.infer<typeof reportSchema>;
