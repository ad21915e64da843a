import { createHash } from 'node:crypto';
import { refuse } from './refusal.js';

/** A short digest of what an editor shows. Its reply carries this as `version`, and its form sends that back. */
export const versionOf = (shown) => createHash('sha1').update(JSON.stringify(shown)).digest('base64url');

/** The version of just these fields of a row, so that a change to any other leaves an open form valid. */
export const versionOfFields = (row, fields) => versionOf(fields.map((field) => row[field] ?? null));

/** Refuses a form that was opened before the record last changed. A program that sends no version is not checked. */
export function refuseStale(sent, current) {
  if (sent && sent !== current) refuse('stale_form');
}
