import * as z from 'zod';
import { LANGUAGES } from './languages.js';

/** The fields of each kind of official text, and the longest translation of each. Translations often run longer. */
export const TEXT_FIELDS = {
  election: { title: 200 },
  keyDate: { title: 200, note: 200 },
  guidePart: { body: 6000 },
  alert: { text: 700 },
};

export const SCRIPTS = [...new Set(Object.values(LANGUAGES).map(({ script }) => script))];

export const knownLanguage = z.enum(Object.keys(LANGUAGES));
export const TranslationState = z.enum(['missing', 'outdated', 'model', 'current']);

/** What an official text gains when it is asked for in another language than its own. */
export const translated = {
  translation: TranslationState.optional().describe('With `missing` or `outdated`, the text is the original'),
  original: z.record(z.string(), z.string()).optional().describe('What the replaced fields held'),
};

/** A record as it is stored, which is what a form must edit, whatever language its reader has. */
export const originalOf = (record) => ({ ...record, ...record.original });

export const guideSubject = (electionId, topic) => `${electionId}:${topic}`;

/** The fields of a record that need translating. */
export const wordingOf = (kind, record) =>
  Object.fromEntries(
    Object.keys(TEXT_FIELDS[kind])
      .filter((field) => record[field])
      .map((field) => [field, record[field]]),
  );
