import { guideSubject } from '@election-platform/contract/translation-rules';

const NAME_FIELDS = ['constituencyName', 'stationName', 'targetName', 'party', 'partyName', 'partyShort'];
// These hold an official name only in the features and lists below. Elsewhere they are a user's own words.
const VAGUE_FIELDS = [
  'name',
  'shortName',
  'address',
  'accessibility',
  'office',
  'place',
  'station',
  'sourceName',
];
const OFFICIAL_FEATURES = [
  'areas',
  'counts',
  'elections',
  'guides',
  'liveResults',
  'polling',
  'profiles',
  'publicRecords',
  'results',
  'stations',
];
const OFFICIAL_LISTS = ['constituencies', 'otherConstituencies', 'recipients', 'targets'];

/**
 * The records that show an official text, known by the fields that they `have`. `subjectOf` gives nothing for one that
 * needs no translation. `shownAs` is the field of a record that only quotes the text.
 */
const TEXTS = [
  { kind: 'election', have: ['id', 'title', 'timeZone'], subjectOf: ({ id }) => id },
  {
    kind: 'election',
    have: ['electionId', 'electionTitle'],
    shownAs: 'electionTitle',
    subjectOf: ({ electionId }) => electionId,
  },
  { kind: 'keyDate', have: ['id', 'title', 'remindAt'], subjectOf: ({ id, title }) => title && id },
  {
    kind: 'guidePart',
    have: ['topic', 'body'],
    subjectOf: ({ topic }, { election }) => guideSubject(election.id, topic),
  },
  {
    kind: 'alert',
    have: ['id', 'text', 'official'],
    subjectOf: ({ id, text, official }) => official && text && id,
  },
  {
    kind: 'alert',
    have: ['subjectId', 'title', 'earlierCount'],
    shownAs: 'title',
    // The title of a declared race's notice is its constituency.
    names: ['title'],
    subjectOf: ({ subjectId, title, detail }) => detail.event === 'official' && title && subjectId,
  },
];

function plan(schema, isOfficial) {
  const { shape, element, innerType } = schema.def;
  if (!shape) return (element ?? innerType) && plan(element ?? innerType, isOfficial);
  const fields = Object.keys(shape);
  const text = TEXTS.find(({ have }) => have.every((field) => field in shape));
  const names = fields
    .filter((field) => NAME_FIELDS.includes(field) || (isOfficial && VAGUE_FIELDS.includes(field)))
    .concat(text?.names ?? []);
  const inner = fields
    .map((field) => [field, plan(shape[field], isOfficial || OFFICIAL_LISTS.includes(field))])
    .filter(([, found]) => found);
  return text || names.length || inner.length ? { text, names, inner } : undefined;
}

/** Where a call's reply shows official texts and names, if anywhere. Calls for a role serve editors, who need originals. */
export const planOf = ({ output, access, feature }) =>
  output && !Array.isArray(access) ? plan(output, OFFICIAL_FEATURES.includes(feature)) : undefined;

/** A copy of a reply that may be changed where the plan points, and those `places`. Replies share cached parts. */
export function openUp(reply, replyPlan) {
  const places = [];
  function copy(value, at) {
    if (!value) return value;
    if (Array.isArray(value)) return value.map((item) => copy(item, at));
    const record = { ...value };
    places.push({ record, text: at.text, names: at.names });
    for (const [field, inner] of at.inner) record[field] = copy(record[field], inner);
    return record;
  }
  return { copy: copy(reply, replyPlan), places };
}
