import * as z from 'zod';
import { LIMITS } from './limits.js';
import { typedDigits } from './text.js';

// PostgreSQL refuses NUL, and half a surrogate pair cannot be stored as UTF-8.
const isStorable = (value) => !/[\0\p{Surrogate}]/u.test(value);

export const id = z.guid().toLowerCase();
/** The client-made id that lets a write be sent again without a second effect. */
export const replayId = id.optional();
/** The `version` that an editor was opened with. The write is refused if the record has changed since. */
export const formVersion = z.string().max(100).optional();
// A zone's offset, or a reminder the day before, must not carry a time out of the four-digit years.
export const time = z.iso
  .datetime({ offset: true })
  .refine((value) => /^(?!0000|9999)/.test(value), 'bad_time');
export const day = z.iso.date().refine((value) => /^[12]/.test(value), 'bad_date');

export const text = (min, max) => z.string().trim().min(min).max(max).refine(isStorable, 'unstorable_text');

function typedNumber(value) {
  if (typeof value !== 'string') return value;
  const digits = typedDigits(value);
  return /^-?\d+(\.\d+)?$/.test(digits) ? Number(digits) : value;
}

/** Numbers arrive as text from forms and query strings, in any script's digits. */
const decimal = (min, max) => z.preprocess(typedNumber, z.number().min(min).max(max));
export const integer = (min, max) => z.preprocess(typedNumber, z.int().min(min).max(max));
/** A time of day as 07:30, for a pattern to check. A number pad has no colon, so 730 and 7.30 are that too. */
export const typedTime = (pattern, problem) =>
  z.preprocess(
    (typed) =>
      typeof typed === 'string'
        ? typedDigits(typed)
            .replace(/^(\d?\d)\D?(\d\d)$/, '$1:$2')
            .padStart(5, '0')
        : typed,
    z.string().regex(pattern, problem),
  );
export const flag = z.union([z.boolean(), z.stringbool()]);

/** A field that may be left out, null or blank. Blank becomes null. */
export const optional = (schema) =>
  z.preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), schema.nullish());

export const latitude = decimal(-90, 90);
export const longitude = decimal(-180, 180);
export const position = { lat: optional(latitude), lng: optional(longitude) };
export const wholePosition = z.refine(({ lat, lng }) => (lat == null) === (lng == null), {
  path: ['lat'],
  error: 'half_a_position',
});

export const webUrl = text(1, 2000).pipe(z.url({ protocol: /^https?$/ }));
export const mediaUrl = z
  .string()
  .max(300)
  .regex(/\/api\/media\/[0-9a-f-]{36}$/, 'unknown_media');
export const photoUrls = z.array(mediaUrl).max(LIMITS.photosPerItem).default([]);

export const contact = {
  email: optional(z.string().trim().toLowerCase().max(254).pipe(z.email('bad_email'))),
  phone: optional(text(3, 40)),
};
export const someContact = z.refine(({ email, phone }) => Boolean(email || phone), {
  path: ['email'],
  error: 'contact_needed',
  // Checked beside the other fields' problems, so that a form shows them all at once.
  when: ({ issues }) => issues.every(({ path }) => path?.length && !(path[0] in contact)),
});

export const searchText = optional(text(1, 200));
export const pageInput = {
  cursor: optional(z.string().max(1000)),
  limit: integer(1, LIMITS.pageItems).default(20),
};
export const pageOf = (item, extra = {}) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable(), ...extra });
export const done = z.object({ ok: z.literal(true) });
