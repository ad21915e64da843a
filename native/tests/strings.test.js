import { errors } from '@election-platform/contract/errors';
import { LANGUAGES } from '@election-platform/contract/languages';
import { NOTICE_KINDS } from '@election-platform/contract/notice-kinds';
import path from 'node:path';
import { i18n } from '@/lib/i18n';
import { GAP, sourcesIn, usesIn } from './support/string-uses';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const WORD = /[A-Z]?[a-z\d]+/g;

const app = sourcesIn(path.join(__dirname, '../src'));
const others = ['contract', 'backend'].flatMap((part) =>
  sourcesIn(path.join(__dirname, '../..', part, 'src')),
);
const words = new Set([...app, ...others].flatMap(({ code }) => code.match(WORD) ?? []));
const declared = [
  // app.config.js gives these to iOS.
  ...['photos', 'camera', 'location', 'motion'].map((name) => `common:permissions.${name}`),
  ...Object.values(errors).map(({ key }) => key),
  ...Object.entries(NOTICE_KINDS).flatMap(([kind, { feature }]) =>
    ['default', GAP].map((event) => `${feature}:noticeKinds.${kind}.${event}`),
  ),
].map((key) => ({ file: 'the contract', key }));
const uses = [...app, ...others]
  .filter(({ code }) => /\bt\(/.test(code))
  .flatMap(usesIn)
  .concat(declared)
  .map((use) => ({
    ...use,
    pattern: new RegExp(`^${use.key.replaceAll('.', '\\.').replaceAll(GAP, '(.+)')}$`),
  }));

const entriesOf = (value, key) =>
  typeof value === 'string' || Array.isArray(value)
    ? [[key, JSON.stringify(value)]]
    : Object.entries(value).flatMap(([name, inner]) =>
        entriesOf(inner, key.endsWith(':') ? key + name : `${key}.${name}`),
      );

const stringsOf = (catalogue) =>
  Object.entries(catalogue).flatMap(([namespace, strings]) => entriesOf(strings, `${namespace}:`));

const english = stringsOf(i18n.getDataByLanguage('en'));
const keys = [...new Set(english.map(([key]) => key.replace(PLURAL, '')))];

test('every key that the code asks for has an English string', () => {
  const missing = uses.filter(({ pattern, optional }) => !optional && !keys.some((key) => pattern.test(key)));
  expect(missing.map(({ file, key }) => `${file}: ${key}`)).toEqual([]);
});

test('every English string is asked for, by its key or by words that occur in the code', () => {
  const fits = (key, { pattern }) =>
    pattern
      .exec(key)
      ?.slice(1)
      .every((gap) => (gap.match(WORD) ?? []).every((word) => words.has(word)));
  expect(keys.filter((key) => !uses.some((use) => fits(key, use)))).toEqual([]);
});

const gapsOf = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort();

/** What a language must hold: each English key, in that language's plural forms, with the English that it renders. */
function neededIn(language) {
  const forms = i18n.services.pluralResolver.getSuffixes(language);
  const texts = new Map(english);
  return new Map(
    keys.flatMap((key) =>
      texts.has(key)
        ? [[key, texts.get(key)]]
        : forms.map((form) => [key + form, texts.get(key + form) ?? texts.get(`${key}_other`)]),
    ),
  );
}

test.each(Object.keys(LANGUAGES))(
  '%s has every key, plural form and gap, and nothing else',
  async (language) => {
    const strings = new Map(stringsOf((await LANGUAGES[language].load()).strings));
    const needed = neededIn(language);
    // Where a form stands for one number, the number may be a word.
    const significant = (key, text) =>
      gapsOf(text)
        .filter((gap) => !(['count', 'number'].includes(gap) && /_(zero|one|two)$/.test(key)))
        .join();
    expect({
      missing: [...needed.keys()].filter((key) => !strings.has(key)),
      unknown: [...strings.keys()].filter(
        (key) => !needed.has(key) && !needed.has(key.replace(/_zero$/, '_other')),
      ),
      wrongGaps: [...needed]
        .filter(
          ([key, text]) => strings.has(key) && significant(key, strings.get(key)) !== significant(key, text),
        )
        .map(([key]) => key),
    }).toEqual({ missing: [], unknown: [], wrongGaps: [] });
  },
);
