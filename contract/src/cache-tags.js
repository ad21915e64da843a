/**
 * The tags of a cached public reply, from what it shows. A write invalidates only the tags of what it changed:
 *
 * - `operator`, `guides` (key dates too), `people` (profiles and candidacies), `parties`, `stations`, `boundaries`
 * - `electionTag(id)`: anything in one election. `areaSetTag(id)`: in any that shares its areas. `elections`: in any at all
 *
 * Every reply also has `official`, for the rare write that touches everything, such as joining two sets of areas.
 */
export const showing = (...tags) => ['official', ...tags];

export const electionTag = (electionId) => `election:${electionId}`;
export const areaSetTag = (setId) => `areaSet:${setId}`;

/** A call's `cache` for a reply about the election that its path names. */
export const showingElection =
  (...tags) =>
  ({ electionId }) =>
    showing(electionTag(electionId), ...tags);
