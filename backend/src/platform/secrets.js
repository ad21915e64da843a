import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import argon2 from 'argon2';
import pLimit from 'p-limit';
import { refuse } from './refusal.js';

const ARGON = { type: argon2.argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
// No 0, O, 1, I or L: codes are read aloud and typed.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
// Leaves threads free for files and photos during a burst of sign-ins.
const hashing = pLimit(2);
// A longer line would outlast the time for which an app waits.
const MOST_WAITING = 1000;

function inTurn(hash) {
  if (hashing.pendingCount >= MOST_WAITING) refuse('overloaded', { values: { seconds: 10 } });
  return hashing(hash);
}

export const newToken = () => randomBytes(32).toString('base64url');
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

function spellCode(groups, pick) {
  const letters = Array.from({ length: groups * 4 }, (_, place) => CODE_LETTERS[pick(place)]);
  return letters.join('').match(/.{4}/g).join('-');
}

/** A code for people to type, in groups of four. */
export const newCode = (groups) => spellCode(groups, () => randomInt(CODE_LETTERS.length));

/** The same kind of code, which only a holder of `secret` can make again. Up to four groups. */
export function derivedCode(groups, secret, label) {
  const bytes = createHmac('sha512', secret).update(label).digest();
  return spellCode(groups, (place) => bytes.readUInt32BE(place * 4) % CODE_LETTERS.length);
}

export const hashCode = (code) => hashToken(code.toUpperCase().replace(/[^0-9A-Z]/g, ''));

export const hashPassword = (password) => inTurn(() => argon2.hash(password.normalize('NFKC'), ARGON));

/** Takes as long without a hash as with one, so that timing does not tell who is registered. */
export async function passwordMatches(hash, password) {
  if (hash) return inTurn(() => argon2.verify(hash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
