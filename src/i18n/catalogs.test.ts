import { errorCodeValues } from '@/contract/api.gen';

import en from './en.json';
import es from './es.json';
import { i18n } from './i18n';

/** The catalog with each message replaced by its sorted parameter names. */
function listParameters(catalog) {
  if (typeof catalog === 'string') return catalog.match(/\{\{.+?\}\}/g)?.sort() ?? [];
  return Object.fromEntries(
    Object.entries(catalog).map(([key, value]) => [key, listParameters(value)]),
  );
}

it('has the same messages and parameters in Spanish as in English', () => {
  expect(listParameters(es)).toEqual(listParameters(en));
});

it('has a message for every error code of the API', () => {
  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(errorCodeValues));
});

it('chooses plural forms without Intl.PluralRules, which Hermes lacks', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;

  const texts = [1, 2].map((count) => i18n.t('dates.years', { count, lng: 'es' }));

  Intl.PluralRules = PluralRules;
  expect(texts).toEqual(['1 año', '2 años']);
});
