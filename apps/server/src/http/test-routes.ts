import { instantSchema, SECOND_MS, toIso } from '@cpr-alert/core';
import { z } from 'zod';

import { type Clock } from '@/clock';
import { type RecordingNotifier } from '@/notify/recording-notifier';
import { type Scheduler } from '@/scheduler/scheduler';

import { type Api } from './api';

const TEN_YEARS_S = 10 * 366 * 24 * 3600;
const jumpSchema = z.union(
  [z.object({ now: instantSchema }), z.object({ advanceS: z.number().min(-TEN_YEARS_S).max(TEN_YEARS_S) })],
  'Give either now (an ISO instant) or advanceS (seconds)'
);

export interface TestControls {
  readonly clock: Clock;
  readonly scheduler: Scheduler;
  readonly recorder: RecordingNotifier;
}

/** They let a test play out 45 minutes in a moment. */
export function testRoutes(api: Api, { clock, scheduler, recorder }: TestControls): void {
  api.post(
    '/test/clock',
    { schema: { summary: 'Stop the clock at an instant, running what falls due on the way', body: jumpSchema } },
    async ({ body }) => {
      await scheduler.jumpTo(
        'now' in body ? Date.parse(body.now) : clock.now() + Math.round(body.advanceS * SECOND_MS)
      );
      return { now: toIso(clock.now()) };
    }
  );

  api.get(
    '/test/messages',
    {
      config: { routine: true },
      schema: {
        summary: 'List what this process has handed to the Notifier',
        querystring: z.object({ after: z.coerce.number().int().min(0).default(0) }),
      },
    },
    async ({ query }) => {
      await scheduler.settle();
      return recorder.messages.slice(query.after);
    }
  );
}
