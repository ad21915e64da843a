import { versionOf } from '../../platform/versions.js';

const layoutOf = (kind, headers) => versionOf([kind, headers.filter(Boolean).toSorted()]);

/** What a published import keeps, so that the next file with the same headers starts from the same choices. */
export function mappingToRemember(
  kind,
  headers,
  { dryRun, skipRejected, reason, encoding, candidatesOnly, ...choices },
) {
  return { layout: layoutOf(kind, headers), options: JSON.stringify(choices) };
}

/** The choices last made for such a file, or null. Which rows to take and who won are kept within one election. */
export async function rememberedMapping(q, { electionId, kind, headers }) {
  const last = await q
    .selectFrom('imports')
    .select(['electionId', 'options'])
    .where('layout', '=', layoutOf(kind, headers))
    .orderBy('edition', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last) return null;
  const choices = JSON.parse(last.options);
  return last.electionId === electionId ? choices : { columns: choices.columns, wide: choices.wide };
}
