import { createI18n } from './createI18n';
import { en } from './en';
import { LANGUAGES, resolveLanguage } from './languages';
import type { TextTree } from './translation';

function listTexts(texts: TextTree, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(texts: TextTree): Record<string, string[]> {
  return Object.fromEntries(
    listTexts(texts).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

describe.each(LANGUAGES)('$name', ({ code, resources }) => {
  it('has the placeholders of the English texts', () => {
    expect(getPlaceholdersByKey(resources)).toEqual(getPlaceholdersByKey(en));
  });

  it('has every plural form of the language for each counted text', () => {
    const i18n = createI18n(code);
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();

    const missingKeys = Object.entries(resources).flatMap(([namespace, texts]) =>
      listTexts(texts)
        .filter(([key]) => /_(one|other)$/.test(key))
        .flatMap(([key]) => pluralCategories.map((category) => key.replace(/(one|other)$/, category)))
        .filter((key) => typeof i18n.getResource(code, namespace, key) !== 'string'),
    );

    expect(missingKeys).toEqual([]);
  });
});

it.each([
  ['es', 1, '1 artículo'],
  ['es', 1_000_000, '1.000.000 artículos'],
  ['pt-BR', 0, '0 itens'],
  ['pt-BR', 1_000_000, '1.000.000 itens'],
] as const)('writes in %s a count of %d', (language, count, expected) => {
  expect(createI18n(language).t('itemCount', { count })).toBe(expected);
});

it.each([
  [['es-MX', 'en-US'], 'es'],
  [['de-DE', 'pt-PT'], 'pt-BR'],
  [['de-DE'], 'en'],
])('resolves the language tags %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags).code).toBe(expected);
});
