import type { Language } from '@/api/schema';
import { LANGUAGES } from '@/domain/languages';

import { i18n } from './i18n';

interface TextTree {
  [key: string]: string | TextTree;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(tree: TextTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getTexts(language: Language) {
  const tree = i18n.getResourceBundle(language, 'translation') as TextTree;
  return Object.fromEntries(flattenTexts(tree));
}

function removePluralSuffix(key: string) {
  return key.replace(PLURAL_SUFFIX, '');
}

function listPlaceholders(text = '') {
  return [...(text.match(/{{.*?}}/g) ?? [])].sort().join(' ');
}

const englishTexts = getTexts('en');
const englishKeys = Object.keys(englishTexts);
const englishPlainKeys = englishKeys.filter((key) => !PLURAL_SUFFIX.test(key));
const englishPluralKeys = englishKeys
  .filter((key) => key.endsWith('_other'))
  .map(removePluralSuffix);

/** A plural category that English lacks corresponds to its "other" form. */
function getEnglishText(key: string) {
  return englishTexts[key] ?? englishTexts[`${removePluralSuffix(key)}_other`];
}

describe.each(LANGUAGES)('the texts of language %s', (language) => {
  const texts = getTexts(language);
  const keys = Object.keys(texts);
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedPluralKeys = englishPluralKeys.flatMap((key) =>
    pluralCategories.map((category) => `${key}_${category}`),
  );

  it('have every English key', () => {
    const missingKeys = englishPlainKeys.filter((key) => !(key in texts));

    expect(missingKeys).toEqual([]);
  });

  it('have a form for every plural category', () => {
    const missingKeys = expectedPluralKeys.filter((key) => !(key in texts));

    expect(missingKeys).toEqual([]);
  });

  it('have no extra key', () => {
    const expectedKeys = new Set([...englishPlainKeys, ...expectedPluralKeys]);

    const extraKeys = keys.filter((key) => !expectedKeys.has(key));

    expect(extraKeys).toEqual([]);
  });

  it('have the same placeholders as English', () => {
    const differingKeys = keys.filter(
      (key) => listPlaceholders(texts[key]) !== listPlaceholders(getEnglishText(key)),
    );

    expect(differingKeys).toEqual([]);
  });

  it('are never empty', () => {
    const emptyKeys = keys.filter((key) => !texts[key]?.trim());

    expect(emptyKeys).toEqual([]);
  });

  it.each([
    ['driver.home.firstCheckMessage', 'driver.startCheck'],
    ['team.invite.message', 'account.join.title'],
    ['team.resetCode.instructions', 'auth.forgot.link'],
    ['team.resetCode.instructions', 'auth.forgot.enterCode'],
  ])('quote in %s the button label %s', (instructionKey, labelKey) => {
    expect(texts[instructionKey]).toContain(texts[labelKey]);
  });
});
