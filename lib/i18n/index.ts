// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { i18n } from '@lingui/core';
import { messages as arabicMessages } from '@/locales/ar.po';
import { messages as englishMessages } from '@/locales/en.po';
import { settingsStore } from '../settings';

i18n.load({ ar: arabicMessages, en: englishMessages });
i18n.activate(settingsStore.getState().locale);

settingsStore.subscribe(({ locale }) => {
  if (locale !== i18n.locale) i18n.activate(locale);
});

export { i18n };
