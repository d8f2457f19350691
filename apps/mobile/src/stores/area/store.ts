import { areaSchema } from '@cpr-alert/core';

import { getArea } from '@/api/region';
import { createCachedStore } from '@/stores/common/cached-store';

export const useAreaStore = createCachedStore({ key: 'area', schema: areaSchema, load: getArea });
