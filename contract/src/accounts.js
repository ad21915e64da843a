import * as z from 'zod';
import {
  contact,
  done,
  id,
  integer,
  optional,
  pageInput,
  pageOf,
  replayId,
  searchText,
  someContact,
  text,
  time,
} from './fields.js';
import { latinDigits } from './text.js';

export const GRANTED_ROLES = ['candidate', 'organisation', 'observer', 'news', 'admin'];
export const ROLES = ['citizen', ...GRANTED_ROLES, 'officer'];
export const GENDERS = ['female', 'male', 'other'];

export const THEMES = [
  'economy',
  'jobs',
  'health',
  'education',
  'housing',
  'transport',
  'environment',
  'safety',
  'farming',
  'rights',
];
export const MOST_OTHER_AREAS = 10;
export const DAYS_BETWEEN_MOVES = 30;

const password = z.string().min(8).max(200);
export const currentPassword = z.string().min(1).max(200);
export const personName = text(1, 100);
const deviceKey = optional(id).describe(
  'A random id that the device keeps. Once it has signed in to an account, strangers’ guesses do not count against it',
);
const language = z.string().regex(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/);
/** The six digits that a mail or text brought, in any script and with any spaces. */
export const sentCode = z.preprocess(
  (typed) => (typeof typed === 'string' ? latinDigits(typed).replace(/[\s\p{Cf}-]/gu, '') : typed),
  z.string().regex(/^\d{6}$/, 'six_digits'),
);
const grantedRole = z.enum(GRANTED_ROLES);

export const User = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  phoneConfirmed: z.boolean(),
  emailConfirmed: z.boolean(),
  confirmed: z.boolean().describe('Whether either contact is confirmed'),
  language: z.string(),
  constituencyId: id.nullable(),
  constituencyName: z.string().nullable(),
  constituencyRedrawn: z.boolean(),
  otherConstituencies: z.array(z.object({ id, name: z.string(), redrawn: z.boolean() })),
  roles: z.array(z.enum(ROLES)),
  birthYear: z.int().nullable(),
  gender: z.enum(GENDERS).nullable(),
  themes: z.array(z.string()),
  hasRecoveryCode: z.boolean(),
  suspended: z.boolean(),
  createdAt: time,
});

const Session = z.object({ token: z.string(), user: User });
const Code = z.object({ code: z.string() });
// Demographics and interests are not an administrator's business.
const Account = User.pick({
  id: true,
  name: true,
  phone: true,
  email: true,
  phoneConfirmed: true,
  emailConfirmed: true,
  roles: true,
  suspended: true,
  createdAt: true,
});

const newAccount = {
  name: personName,
  ...contact,
  password,
  deviceKey,
  constituencyId: optional(id),
  acceptTerms: z.literal(true, 'terms_needed'),
};
export const pastYear = integer(1900, 9999).refine((year) => year <= new Date().getFullYear(), 'future_year');

export const calls = {
  register: {
    route: 'POST /auth/register',
    summary: 'Create a citizen account and sign in',
    access: 'public',
    input: z
      .object({
        ...newAccount,
        code: optional(sentCode).describe('Takes the contact from an account that never confirmed it'),
      })
      .check(someContact),
    output: Session,
  },
  login: {
    route: 'POST /auth/login',
    summary: 'Sign in',
    access: 'public',
    input: z.object({ ...contact, password: currentPassword, deviceKey }).check(someContact),
    output: Session,
  },
  logout: {
    route: 'POST /auth/logout',
    summary: 'Revoke this token and its push registration',
    whileSuspended: true,
    output: done,
  },
  logoutByHash: {
    route: 'POST /auth/logout-by-hash',
    summary:
      'Revoke a token by its SHA-256 in hex, which a browser that signed out offline keeps in its place',
    access: 'public',
    whileSuspended: true,
    input: z.object({ tokenHash: z.string().regex(/^[0-9a-f]{64}$/) }),
    output: done,
  },
  resetPassword: {
    route: 'POST /auth/reset',
    summary:
      "Set a new password with your recovery code, an administrator's reset code or a code sent to a confirmed contact. The same `deviceKey` may repeat it",
    access: 'public',
    input: z.object({ ...contact, code: text(1, 100), password, deviceKey }).check(someContact),
    output: Session,
  },
  setUpAdmin: {
    route: 'POST /auth/setup',
    summary: 'Create the first administrator, with the code that the server printed',
    access: 'public',
    input: z.object({ ...newAccount, code: text(1, 100) }).check(someContact),
    output: Session,
  },
  getMe: { route: 'GET /me', summary: 'Read your account', output: User },
  updateMe: {
    route: 'PATCH /me',
    summary:
      'Change your name, home constituency, demographics, themes, or the language of your pushes and codes',
    input: z.object({
      name: personName.optional(),
      constituencyId: optional(id),
      birthYear: optional(pastYear),
      gender: optional(z.enum(GENDERS)),
      themes: z.array(z.enum(THEMES)).max(THEMES.length).optional(),
      language: language.optional(),
    }),
    output: User,
  },
  deleteMe: {
    route: 'DELETE /me',
    summary: 'Delete your account and personal data',
    whileSuspended: true,
    input: z.object({ password: currentPassword }),
    output: done,
  },
  previewDeletion: {
    route: 'GET /me/deletion',
    summary: 'Count the work that would go with your account',
    output: z.object({
      surveys: z.int(),
      gigs: z.int(),
      teams: z.int(),
      hasVoters: z.boolean(),
      hasProfile: z.boolean(),
    }),
  },
  exportMe: {
    route: 'GET /me/data',
    summary: 'Download what is stored about you',
    produces: 'application/json',
  },
  changeContacts: {
    route: 'POST /me/contacts',
    summary: 'Replace your phone number and e-mail address',
    input: z.object({ ...contact, password: currentPassword }).check(someContact),
    output: User,
  },
  changePassword: {
    route: 'POST /me/password',
    summary: 'Change your password, and sign out your other devices',
    whileSuspended: true,
    input: z.object({ id: replayId, password: currentPassword, newPassword: password }),
    output: done,
  },
  makeRecoveryCode: {
    route: 'POST /me/recovery-code',
    summary: 'Make a recovery code, in place of any earlier one',
    whileSuspended: true,
    input: z.object({ password: currentPassword }),
    output: Code,
  },
  joinConstituency: {
    route: 'POST /me/constituencies',
    summary: 'Belong to another constituency, in place of any that you have in the same set of areas',
    input: z.object({ constituencyId: id }),
    output: User,
  },
  leaveConstituency: {
    route: 'DELETE /me/constituencies/:constituencyId',
    summary: 'Leave one of your other constituencies',
    output: User,
  },
  listUsers: {
    route: 'GET /admin/users',
    summary: 'Find accounts by name, whole e-mail address or whole phone number',
    access: ['admin'],
    input: z.object({ q: searchText, role: optional(grantedRole), ...pageInput }),
    output: pageOf(Account),
  },
  getUser: {
    route: 'GET /admin/users/:userId',
    summary: 'Read an account',
    access: ['admin'],
    output: Account.extend({ suspension: z.object({ id, reason: z.string() }).nullable() }),
  },
  issueResetCode: {
    route: 'POST /admin/users/:userId/reset-code',
    summary: "Issue a code that resets this person's password once, within 24 hours",
    access: ['admin'],
    input: z.object({ reason: text(1, 500) }),
    output: Code,
  },
  releaseContact: {
    route: 'POST /admin/users/:userId/release-contact',
    summary: 'Take a contact off this account, so that its real owner can register',
    access: ['admin'],
    input: z.object({ contact: z.enum(['email', 'phone']), reason: text(1, 500) }),
    output: Account,
  },
  setUserRole: {
    route: 'POST /admin/users/:userId/roles',
    summary: 'Grant or remove a role',
    access: ['admin'],
    input: z.object({ role: grantedRole, held: z.boolean(), reason: text(1, 500) }),
    output: Account,
  },
};

export const errors = {
  wrong_sign_in: 401,
  account_suspended: 403,
  wrong_code: 401,
  wrong_password: 403,
  setup_closed: 403,
  last_admin: 409,
  admin_contact: 409,
  moved_too_soon: 409,
  same_set_as_home: 409,
  too_many_constituencies: 422,
  contact_in_use: 409,
  future_year: 422,
  contact_taken: 409,
  terms_needed: 422,
  six_digits: 422,
};

export const noticeKinds = {
  'role.changed': { topic: 'account', path: '/menu' },
};

/** What deleting an account does, as the app and the web page list it. */
export const DELETION_EFFECTS = [
  'ownSurveys',
  'gigs',
  'team',
  'details',
  'complaints',
  'supports',
  'surveys',
  'record',
];

/** One box takes either kind of contact. Anything with a letter or an @ is meant as an e-mail address. */
export const contactOf = (typed = '') => (/[a-z@]/i.test(typed) ? { email: typed } : { phone: typed });

/** The mailbox that a lower-cased address reaches: without its `+tag`, and at Gmail without dots. */
export function mailboxOf(email) {
  const [name, domain] = email.replace(/^([^@][^+@]*)\+[^@]*/, '$1').split('@');
  const isGmail = domain === 'gmail.com' || domain === 'googlemail.com';
  return isGmail ? `${name.replaceAll('.', '')}@gmail.com` : `${name}@${domain}`;
}
