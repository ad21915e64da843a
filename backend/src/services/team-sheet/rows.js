import { contact } from '@election-platform/contract/fields';
import { TEAM_LIMITS } from '@election-platform/contract/teams';
import { readPhone } from '../../platform/contacts.js';
import { refuse } from '../../platform/refusal.js';
import { readTable } from '../../platform/tables/read-table.js';
import { errorText, translator } from '../../platform/words.js';

const NUMBERS = [
  'phone',
  'mobile',
  'mobile phone',
  'cell',
  'cell phone',
  'telephone',
  'tel',
  'whatsapp',
  'contact',
];
const CONTACT_HEADERS = [
  'phone or email',
  ...NUMBERS.flatMap((kind) => [kind, `${kind} number`, `${kind} no`]),
  'email',
  'email address',
];
const LEADS = ['lead', 'team lead', 'leader', 'team leader', 'supervisor', 'manager', 'coordinator'];
// A column of contacts comes before one of names, which can repeat.
const LEAD_HEADERS = [
  ...LEADS.flatMap((lead) => CONTACT_HEADERS.flatMap((kind) => [`${lead} ${kind}`, `${lead}'s ${kind}`])),
  ...LEADS.flatMap((lead) => [lead, `${lead}s`, `${lead} name`]),
];
const FIELDS = {
  name: { required: true, max: 100, headers: ['full name', 'member', 'member name'] },
  // A sheet with a column for each leaves the phone blank for some people.
  contact: { max: 254, headers: CONTACT_HEADERS },
  email: { max: 254, headers: ['email address'] },
  lead: { max: 254, headers: [...LEAD_HEADERS, 'reports to'] },
  area: { max: 100, headers: ['area name', 'ward'] },
  station: {
    max: 200,
    headers: ['station code', 'polling station', 'polling place', 'polling unit', 'station name'],
  },
};
const NOBODY = /^(n\/a|none|[-–—])$/i;
const isName = (typed) => /^[^@\d]*\p{L}[^@]*$/u.test(typed ?? '') && !NOBODY.test(typed);

export function cellProblem(column, typed, code, language) {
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
  if (!value) problems.push(cellProblem(column, typed, isEmail ? 'bad_email' : 'bad_phone', language));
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
    leadName: isName(values.lead) ? values.lead : null,
    leadContact: isName(values.lead)
      ? null
      : storedContact(config, values.lead, 'lead', { problems, language }),
    stationText: values.station ?? null,
    problems,
  };
}

/** A sheet's `people` and how it was read. */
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
