import { CHANNELS } from '@cpr-alert/core';
import { z } from 'zod';

import { hasGazetteer } from '@/gazetteer/queries';
import { type Services } from '@/services';

import { type Api } from './api';

const healthSchema = z.object({
  status: z.literal('ok'),
  standInChannels: z.array(z.enum(CHANNELS)).describe('Channels that reach no phone network'),
  gazetteer: z.enum(['loaded', 'empty']),
});

export function healthRoutes(api: Api, { db, settings }: Services): void {
  api.get(
    '/health',
    { config: { routine: true }, schema: { summary: 'Whether this node can select', response: { 200: healthSchema } } },
    async (): Promise<z.infer<typeof healthSchema>> => ({
      status: 'ok',
      standInChannels: settings.notifier ? [] : [...CHANNELS],
      gazetteer: (await hasGazetteer(db)) ? 'loaded' : 'empty',
    })
  );
}
