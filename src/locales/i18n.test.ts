import { flattenObject } from 'es-toolkit/object/flattenObject';
import { en } from './en';
import { selectLanguage } from './i18n';
import { pl } from './pl';

it.each([
  ['pl', 'pl'],
  ['de', 'en'],
  [null, 'en'],
])('selects for the system language %s the language %s', (languageCode, expected) => {
  expect(selectLanguage(languageCode)).toBe(expected);
});

it('uses the same placeholders in both languages', () => {
  const listPlaceholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort().join();
  const polishTexts = flattenObject(pl);

  const mismatches = Object.entries(flattenObject(en)).filter(
    ([key, text]) => listPlaceholders(text) !== listPlaceholders(polishTexts[key]),
  );

  expect(mismatches).toEqual([]);
});

describe('without a built-in Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  it.each([
    [1, '1 zdarzenie'],
    [2, '2 zdarzenia'],
    [5, '5 zdarzeń'],
    [12, '12 zdarzeń'],
    [22, '22 zdarzenia'],
  ])('formats %i events as "%s"', (count, expected) => {
    delete Intl.PluralRules;
    jest.resetModules();
    const { createI18n } = jest.requireActual('./i18n');

    expect(createI18n('pl').t('common.eventCount', { count })).toBe(expected);
  });
});
