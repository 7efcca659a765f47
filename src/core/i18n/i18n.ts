import { createInstance } from 'i18next';

import backup from './locales/en/backup.json';
import common from './locales/en/common.json';
import heartRate from './locales/en/heartRate.json';
import laps from './locales/en/laps.json';
import live from './locales/en/live.json';
import notifications from './locales/en/notifications.json';
import rides from './locales/en/rides.json';
import settings from './locales/en/settings.json';
import transponder from './locales/en/transponder.json';
import watch from './locales/en/watch.json';

const translation = {
  backup,
  common,
  heartRate,
  laps,
  live,
  notifications,
  rides,
  settings,
  transponder,
  watch,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
