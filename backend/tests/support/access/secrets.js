import { PASSWORD } from '../fixtures.js';
import { ADMIN, OFFICE, RIVALS, SIGNED_IN, TEAM, WORKERS_CHAIN } from './readers.js';

/** An administrator meets people's contacts, and names that are hidden elsewhere, in these calls alone. */
const ACCOUNT_CALLS = ['listUsers', 'getUser', 'listRoleRequests', 'getRoleRequest'];

/** Who sees a person's name and phone number through the team. */
const TEAMMATES = {
  candidate: TEAM,
  manager: ['candidate'],
  lead: WORKERS_CHAIN,
  worker: WORKERS_CHAIN,
  aide: ['candidate', 'manager'],
  rival: ['rivalsAide'],
  rivalsAide: ['rival'],
};
const GIG_PARTNERS = { observer: ['freelancer'], freelancer: ['observer'] };

const PRIVATE_TEXTS = {
  'Private task': WORKERS_CHAIN,
  'Private report': WORKERS_CHAIN,
  'Private comment': WORKERS_CHAIN,
  'Private alert': ['candidate', 'lead', 'worker'],
  'Private invitee': ['candidate', 'manager', 'lead'],
  'Private note': OFFICE,
  'Private saved reply': OFFICE,
  'Private voter': OFFICE,
  'Private draft survey': ['candidate'],
  'Private gig work': ['observer', 'freelancer'],
  'Private request': ['citizen', ...ADMIN],
  'Private objection': ['citizen', ...ADMIN],
  'Private guide draft': ADMIN,
};

/** Every text that somebody must not see, as `{ label, text, readers, inAccounts? }`. */
export function secretsOf({ cast }) {
  const secrets = [
    { label: 'a password', text: PASSWORD, readers: [] },
    { label: 'a password hash', text: '$argon2', readers: [] },
    ...Object.entries(PRIVATE_TEXTS).map(([text, readers]) => ({ label: text, text, readers })),
  ];
  function addDetail(person, field, others = []) {
    const text = cast[person].user[field];
    secrets.push({ label: `the ${person}'s ${field}`, text, readers: [person, ...others], inAccounts: true });
  }
  for (const person of SIGNED_IN) {
    secrets.push({ label: `the ${person}'s token`, text: cast[person].token, readers: [] });
    secrets.push({
      label: `the ${person}'s push token`,
      text: `PushToken[${cast[person].id}`,
      readers: [person],
    });
    // A team sees the address that a member was invited by, not their account's. Its owner has no other.
    addDetail(person, 'email', RIVALS.includes(person) ? TEAMMATES[person] : GIG_PARTNERS[person]);
    addDetail(person, 'phone', GIG_PARTNERS[person] ?? TEAMMATES[person]);
  }
  addDetail('author', 'name');
  addDetail('author', 'id');
  // The public never learns who was assigned, or who supports.
  addDetail('worker', 'name', TEAM);
  addDetail('freelancer', 'name', ['observer']);
  return secrets;
}

export const textOf = (body) => (Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body));

/** The labels of the secrets in a text that this reader may not see. Without a reader, of all that are in it. */
export function leaksIn(secrets, text, reader, callName) {
  const isAccountWork = reader === 'admin' && ACCOUNT_CALLS.includes(callName);
  return secrets
    .filter(({ readers, inAccounts }) => !readers.includes(reader) && !(inAccounts && isAccountWork))
    .filter((secret) => text.includes(secret.text))
    .map(({ label }) => label);
}
