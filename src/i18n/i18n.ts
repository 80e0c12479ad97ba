import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Locale } from '@/contract/api.gen';

import en from './en.json';
import es from './es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type MutationLabel = keyof typeof en.mutations;

export function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'es' ? 'es' : 'en';
}

export function getDeviceRegion(): string {
  return getLocales()[0].regionCode ?? 'US';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es satisfies typeof en } },
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  // React Native renders strings as text, and printed pages escape their own values.
  interpolation: { escapeValue: false },
});
