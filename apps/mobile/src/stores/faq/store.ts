import { faqItemSchema } from '@cpr-alert/core';

import { getFaq } from '@/api/region';
import { createCachedStore } from '@/stores/common/cached-store';

export const useFaqStore = createCachedStore({ key: 'faq', schema: faqItemSchema.array(), load: getFaq });
