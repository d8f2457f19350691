import { z } from 'zod';

import { NOTICE_KINDS } from '../alarm/notices';
import { FIX_REFUSALS } from '../fix';
import { locationModeSchema } from './account';
import { instantSchema, positionSchema, typedLine } from './fields';

export const LONGEST_POLL_S = 50;

export const deviceInputSchema = z.object({
  platform: z.enum(['ios', 'android', 'web']),
  pushToken: typedLine(4096),
  locationMode: locationModeSchema,
  notificationsAllowed: z.boolean(),
});
export type DeviceInput = z.infer<typeof deviceInputSchema>;

export const locationInputSchema = positionSchema.extend({ accuracyM: z.number().min(0), at: instantSchema });
export type LocationInput = z.infer<typeof locationInputSchema>;

export const locationReplySchema = z.object({ stored: z.boolean(), reason: z.enum(FIX_REFUSALS).optional() });
export type LocationReply = z.infer<typeof locationReplySchema>;

export const pushQuerySchema = z.object({
  after: z.coerce.number().int().min(0).default(0),
  waitS: z.coerce.number().min(0).max(600).default(LONGEST_POLL_S),
});

export const pushMessageSchema = z.object({
  id: z.int(),
  kind: z.enum(NOTICE_KINDS),
  alarmId: z.string(),
  round: z.int(),
  expiresAt: instantSchema,
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushReplySchema = z.object({ serverTime: instantSchema, messages: z.array(pushMessageSchema) });
export type PushReply = z.infer<typeof pushReplySchema>;

export const pushAckSchema = z.object({ ids: z.array(z.int().min(0)).max(1000) });
