import { z } from 'zod';

import { ANSWER_ACTIONS } from '../alarm/answers';
import { ALARM_STATES, CANCEL_REASONS, CHANNELS, CLOSE_REASONS, RESPONSES } from '../alarm/model';
import { TASKS } from '../tasks';
import { errorSchema, instantSchema, positionSchema } from './fields';
import { aedSchema } from './region';

/** Present only while the response is `none` or `accepted` and the alarm is not closed. */
const sceneSchema = z.object({
  victimAddressText: z.string(),
  victimLat: z.number(),
  victimLng: z.number(),
  aed: aedSchema.nullable(),
  route: z.array(positionSchema).describe('Straight legs: the volunteer if known, the AED if any, the victim'),
});
export type Scene = z.infer<typeof sceneSchema>;

/** One alarm as one volunteer sees it. */
export const callSchema = z.object({
  id: z.string(),
  round: z.int(),
  state: z.enum(ALARM_STATES),
  closeReason: z.enum(CLOSE_REASONS).nullable(),
  createdAt: instantSchema,
  notifiedAt: instantSchema,
  expiresAt: instantSchema.describe('The end of the response window'),
  serverTime: instantSchema,
  channel: z.enum(CHANNELS),
  task: z.enum(TASKS),
  distanceM: z.int(),
  response: z.enum(RESPONSES),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  respondedAt: instantSchema.nullable(),
  arrivedAt: instantSchema.nullable(),
  canAccept: z.boolean().describe('Also true for a late accept, and for a cancelled volunteer who is nearer'),
  ...sceneSchema.partial().shape,
});
export type Call = z.infer<typeof callSchema>;

export const callsQuerySchema = z.object({
  scope: z.enum(['all', 'recent']).default('all').describe('`recent` is the alarms of the last hour'),
});
export type CallScope = z.infer<typeof callsQuerySchema>['scope'];

export const answerInputSchema = z.object({ action: z.enum(ANSWER_ACTIONS) });

/** The 409 of an answer: the error, beside the call as it stands. */
export const refusedAnswerSchema = callSchema.extend(errorSchema.shape);
export type RefusedAnswer = z.infer<typeof refusedAnswerSchema>;
