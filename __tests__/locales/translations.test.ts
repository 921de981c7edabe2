import { createI18n, resolveLanguage } from '@locales/i18n';

function flattenTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language) {
  return new Map(flattenTexts(createI18n(language).getResourceBundle(language, 'translation')));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.+?}}/g))].sort().join();
}

const english = getTexts('en');
const spanish = getTexts('es');

it('has the same keys in English and Spanish', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

it('has the same placeholders in English and Spanish', () => {
  const mismatchedKeys = [...english.keys()].filter(
    key => listPlaceholders(english.get(key)) !== listPlaceholders(spanish.get(key) ?? ''),
  );
  expect(mismatchedKeys).toEqual([]);
});

it('has a plural form for each singular form', () => {
  const incompleteKeys = [...english.keys()].filter(
    key => key.endsWith('_one') && !english.has(key.replace(/_one$/, '_other')),
  );
  expect(incompleteKeys).toEqual([]);
});

it.each([
  ['es-MX', 'es'],
  ['en-GB', 'en'],
  ['pt-BR', 'en'],
])('resolves the phone language %s to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
