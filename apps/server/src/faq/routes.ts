import { faqItemSchema } from '@cpr-alert/core';
import { z } from 'zod';

import { type Api } from '@/http/api';
import { type Services } from '@/services';

import { listFaq } from './queries';

export function faqRoutes(api: Api, { db }: Services): void {
  api.get(
    '/faq',
    { schema: { summary: 'Frequently asked questions, in order', response: { 200: z.array(faqItemSchema) } } },
    () => listFaq(db)
  );
}
