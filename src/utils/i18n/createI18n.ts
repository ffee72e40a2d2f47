import { createInstance, type i18n, type TFunction } from 'i18next';
import type { english } from './english';

type Resources = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Resources;
  }
}

/** Accepts `namespace:key` for every namespace. */
export type Translate = TFunction<['common', ...(keyof Resources)[]]>;

/** Takes its namespaces as an argument, so that the glance bundle can leave out the screens' text. */
export function createI18n(namespaces: Partial<Resources>): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en: namespaces },
    initAsync: false,
    // Translations are drawn as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
