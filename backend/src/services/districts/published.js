import { sql } from 'kysely';

const EDITION = sql`(select coalesce(max(edition), 0) from imports)`;

/** The districts that the public sees: none of an import that is still under way. */
export const publishedDistricts = (q) =>
  q
    .selectFrom('districtRows')
    .where(sql`"addedIn" + 0 <= ${EDITION} and coalesce("replacedIn" > ${EDITION}, true)`);

export async function hasDistricts(q, electionId) {
  const first = publishedDistricts(q).select('id').where('electionId', '=', electionId).limit(1);
  return Boolean(await first.executeTakeFirst());
}
