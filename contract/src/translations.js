import * as z from 'zod';
import { done, flag, formVersion, optional, text } from './fields.js';
import { TOPICS } from './guide-rules.js';
import { LIMITS } from './limits.js';
import { sheetInput, sheetOutput } from './tables.js';
import { knownLanguage, SCRIPTS, TEXT_FIELDS, TranslationState } from './translation-rules.js';

const access = ['admin'];
const Wording = z.record(z.string(), z.string());
const script = z.enum(SCRIPTS);
const subject = { subjectId: text(1, 100), language: knownLanguage, version: formVersion };

const OfficialText = z.object({
  subjectId: z.string(),
  kind: z.enum(Object.keys(TEXT_FIELDS)),
  topic: z.enum(TOPICS).nullable(),
  original: Wording,
  translations: z.array(
    z.object({
      language: knownLanguage,
      state: TranslationState,
      wording: Wording,
      translatedFrom: Wording,
      byModel: z.boolean(),
      version: z.string(),
    }),
  ),
});

export const calls = {
  getTranslations: {
    route: 'GET /admin/elections/:electionId/translations',
    summary: "Read an election's title, key dates and published guide, each with its translations",
    access,
    output: z.object({
      title: z.string(),
      writtenIn: knownLanguage,
      languages: z.array(knownLanguage),
      texts: z.array(OfficialText),
    }),
  },
  saveTranslation: {
    route: 'PUT /admin/elections/:electionId/translations',
    summary: 'Publish a translation of one text, with every field that its original has',
    access,
    input: z.object({
      ...subject,
      title: optional(text(1, TEXT_FIELDS.election.title)),
      note: optional(text(1, TEXT_FIELDS.keyDate.note)),
      body: optional(text(1, TEXT_FIELDS.guidePart.body)),
      byModel: flag.default(false),
    }),
    output: done,
  },
  removeTranslation: {
    route: 'POST /admin/elections/:electionId/translations/remove',
    summary: 'Remove a translation of one text',
    access,
    input: z.object(subject),
    output: done,
  },
  setOriginalLanguage: {
    route: 'PUT /admin/elections/:electionId/language',
    summary: "Say which language an election's own texts are written in",
    access,
    input: z.object({ language: knownLanguage }),
    output: done,
  },
  downloadNames: {
    route: 'GET /admin/elections/:electionId/names.csv',
    summary: "Download an election's names and addresses, with their spellings in one script",
    access,
    input: z.object({ script }),
    produces: 'text/csv',
  },
  importNames: {
    route: 'POST /admin/elections/:electionId/names',
    summary: "Import spellings of an election's names in one script, leaving out the rows that have problems",
    access,
    upload: LIMITS.importBytes,
    input: z.object({ script, dryRun: flag.default(false), ...sheetInput }),
    output: z.object({
      imported: z.int(),
      unchanged: z.int(),
      rejectedCount: z.int(),
      rejectedRows: z.array(
        z.object({ row: z.int(), name: z.string().nullable(), problems: z.array(z.string()) }),
      ),
      ...sheetOutput,
    }),
  },
};

export const errors = { same_language: 422, unknown_name: 422, wrong_script: 422, spelt_twice: 422 };
