import fs from 'node:fs';
import path from 'node:path';
import { enums } from '../../src/api/generated/limits';
import { i18n } from '../../src/locales/i18n';
import { LANGUAGE_NAMES } from '../../src/locales/languages';

const LANGUAGES = Object.keys(LANGUAGE_NAMES);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const NAMESPACES = fs
  .readdirSync(path.join(__dirname, '../../src/locales/en'))
  .filter(name => name.endsWith('.json'))
  .map(name => path.basename(name, '.json'));

function flatten(object, prefix) {
  return Object.entries(object).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

function loadTexts(language) {
  return Object.fromEntries(
    NAMESPACES.flatMap(namespace =>
      flatten(
        i18n.getResourceBundle(language, namespace) ?? {},
        `${namespace}:`,
      ),
    ),
  );
}

// `count` selects the form; a language may spell it out.
const listPlaceholders = text =>
  [...new Set(text.match(/{{(?!count}})[^}]+}}/g))].sort();

const ENGLISH_TEXTS = loadTexts('en');

it.each(NAMESPACES)('exports the namespace %s', namespace => {
  expect(i18n.hasResourceBundle('en', namespace)).toBe(true);
});

describe.each(LANGUAGES)('%s', language => {
  const texts = loadTexts(language);

  it('has every key, with exactly the plural forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH_TEXTS).flatMap(key =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map(category =>
            key.replace(PLURAL_SUFFIX, `_${category}`),
          )
        : key,
    );

    expect(Object.keys(texts).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  it('has no empty text', () => {
    expect(Object.keys(texts).filter(key => !texts[key].trim())).toEqual([]);
  });

  it('uses the placeholders of the English text', () => {
    const mismatchedKeys = Object.keys(texts).filter(key => {
      const englishText =
        ENGLISH_TEXTS[key] ??
        ENGLISH_TEXTS[key.replace(PLURAL_SUFFIX, '_other')] ??
        '';
      return (
        String(listPlaceholders(texts[key])) !==
        String(listPlaceholders(englishText))
      );
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

it.each([
  ['ApiErrorCode', value => `errors:${value}`],
  ['ErrorCode', value => `reports:failure.${value}.message`],
  ['ErrorDetail', value => `reports:failure.${value}.message`],
  ['Flag', value => `common:flags.${value}`],
  ['ReportStatus', value => `reports:status.${value}`],
  ['RowReviewReason', value => `review:reasons.${value}`],
])('has a text for every %s of the server', (enumName, getKey) => {
  expect(
    enums[enumName].map(getKey).filter(key => !(key in ENGLISH_TEXTS)),
  ).toEqual([]);
});

it('selects the Ukrainian plural form by count', () => {
  const t = i18n.getFixedT('uk', 'reports');

  expect([21, 3, 5].map(count => t('valueCount', { count }))).toEqual([
    '21 показник',
    '3 показники',
    '5 показників',
  ]);
});
