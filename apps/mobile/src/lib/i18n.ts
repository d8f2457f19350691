import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import translation from '@/translations/en.json';
import device from '@/translations/en-device.json';

const en = { translation, device };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

/** Ready as soon as it is imported, so that a background task can word a notification with nothing rendered. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  initAsync: false,
  // React and notifications show text as text.
  interpolation: { escapeValue: false },
});
