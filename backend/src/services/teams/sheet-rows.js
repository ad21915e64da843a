import { contact } from '@election-platform/contract/fields';
import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { readPhone } from '../../platform/contacts.js';
import { refuse } from '../../platform/refusal.js';
import { readTable } from '../../platform/tables/read-table.js';
import { errorText, translator } from '../../platform/words.js';

const CONTACT_HEADERS = ['phone or email', 'phone', 'phone number', 'mobile', 'email', 'email address'];
const LEAD_HEADERS = ['lead', 'leads', 'leader', 'supervisor'].flatMap((lead) =>
  ['contact', 'phone', 'email', ''].map((kind) => `${lead} ${kind}`),
);
const FIELDS = {
  name: { required: true, max: 100, headers: ['full name', 'member'] },
  // A sheet with a column for each leaves the phone blank for some people.
  contact: { max: 254, headers: CONTACT_HEADERS },
  email: { max: 254, headers: ['email address'] },
  lead: { max: 254, headers: [...LEAD_HEADERS, 'reports to'] },
  area: { max: 100, headers: ['area name', 'ward'] },
};
const NOBODY = /^(n\/a|none|[-–—])$/i;

export function contactProblem(column, typed, code, language) {
  const t = translator(language);
  const problem = errorText(code, {}, language);
  return t('tables:badCell', { column: t(`teams:import.column.${column}`), typed, problem });
}

/** The stored form of a typed phone number or e-mail address, with a problem in its place if it is neither. */
function storedContact(config, typed, column, { problems, language }) {
  if (!typed || NOBODY.test(typed)) return null;
  // Spreadsheets keep a leading + by putting an apostrophe before it.
  const bare = typed.replace(/^'/, '');
  const isEmail = bare.includes('@');
  const value = isEmail ? contact.email.safeParse(bare).data : readPhone(config, bare);
  if (!value) problems.push(contactProblem(column, typed, isEmail ? 'bad_email' : 'bad_phone', language));
  return value ?? null;
}

function personOf(config, { row, values, problems }, language) {
  const contacts = [...new Set([values.contact, values.email])]
    .filter((typed) => typed && !NOBODY.test(typed))
    .map((typed) => storedContact(config, typed, 'contact', { problems, language }));
  if (!contacts.length) problems.push(errorText('contact_needed', {}, language));
  return {
    row,
    name: values.name ?? null,
    areaName: values.area ?? '',
    phone: contacts.find((value) => value && !value.includes('@')) ?? null,
    email: contacts.find((value) => value?.includes('@')) ?? null,
    leadContact: storedContact(config, values.lead, 'lead', { problems, language }),
    problems,
  };
}

/** A sheet's `people` as `{ row, name, phone, email, areaName, leadContact, problems }`, and how it was read. */
export async function readPeople(config, user, { file, encoding, columns }, language) {
  const sheet = { people: [] };
  const onOpen = (reading) => Object.assign(sheet, reading);
  const options = { fields: FIELDS, encoding, columns, language, account: user.id, onOpen };
  for await (const chunk of readTable(file.path, options)) {
    sheet.people.push(...chunk.map((record) => personOf(config, record, language)));
    if (sheet.people.length > TEAM_LIMITS.sheetRows) refuse('sheet_too_long', { field: 'file' });
  }
  return sheet;
}
