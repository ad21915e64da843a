import * as z from 'zod';
import { contact, done, id, optional, someContact, text, time } from './fields.js';

export const ROLES = ['citizen', 'candidate', 'organisation', 'observer', 'news', 'admin'];
export const GENDERS = ['female', 'male', 'other'];

export const password = z.string().min(8).max(200);
export const personName = text(1, 100);

export const User = z.object({
  id,
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  constituencyId: id.nullable(),
  constituencyName: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  birthYear: z.int().nullable(),
  gender: z.enum(GENDERS).nullable(),
  suspended: z.boolean(),
  createdAt: time,
});

const Session = z.object({ token: z.string(), user: User });

export const calls = {
  register: {
    route: 'POST /auth/register',
    summary: 'Create a citizen account and sign in',
    access: 'public',
    input: z
      .object({
        name: personName,
        ...contact,
        password,
        constituencyId: optional(id),
        acceptTerms: z.literal(true, 'terms_needed'),
      })
      .check(someContact),
    output: Session,
  },
  login: {
    route: 'POST /auth/login',
    summary: 'Sign in',
    access: 'public',
    input: z.object({ ...contact, password: z.string().min(1).max(200) }).check(someContact),
    output: Session,
  },
  logout: {
    route: 'POST /auth/logout',
    summary: 'Revoke this token and its push registration',
    whileSuspended: true,
    output: done,
  },
  getMe: { route: 'GET /me', summary: 'Read your account', output: User },
};

export const errors = {
  wrong_sign_in: [401, 'That contact and password do not match.'],
  account_suspended: [403, 'Your account is suspended, so you cannot do that.'],
  contact_taken: [409, 'An account already uses this. Sign in instead.'],
  terms_needed: [422, 'Accept the terms to continue.'],
};
