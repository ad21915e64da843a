import { errors } from '@election-platform/contract/errors';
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

const stringsOf = (language) =>
  Object.entries(i18n.getDataByLanguage(language)).flatMap(([namespace, strings]) =>
    entriesOf(strings, `${namespace}:`),
  );

const english = stringsOf('en');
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

test('every language has each plural form that it needs, and only the gaps that the code fills', () => {
  const gapsOf = (text) => text.match(/(?<={{)\w+/g) ?? [];
  const known = new Set(
    english.flatMap(([key, text]) =>
      ['count', ...gapsOf(text)].map((gap) => `${key.replace(PLURAL, '')}/${gap}`),
    ),
  );
  const faults = Object.keys(i18n.store.data).flatMap((language) => {
    const strings = new Map(stringsOf(language));
    return [...strings].flatMap(([key, text]) => {
      const base = key.replace(PLURAL, '');
      const forms = key === base ? [] : i18n.services.pluralResolver.getSuffixes(language);
      const strange = keys.includes(base) ? gapsOf(text).filter((gap) => !known.has(`${base}/${gap}`)) : [];
      return [
        ...forms
          .filter((form) => !strings.has(base + form))
          .map((form) => `${language} lacks ${base}${form}`),
        ...strange.map((gap) => `${language} ${key} has an unknown {{${gap}}}`),
      ];
    });
  });
  expect(faults).toEqual([]);
});
