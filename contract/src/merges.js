import * as z from 'zod';
import { done, id, replayId, text } from './fields.js';

const into = z.object({ intoId: id.describe('The one that stays') });

const preview = {
  access: ['admin'],
  input: into,
  output: z.object({
    going: z.string(),
    staying: z.string(),
    counts: z
      .object({
        ballots: z.int().describe('Lines on ballots that move'),
        profiles: z.int().describe('Profiles that change party'),
        candidacies: z.int().describe('Candidacies that move'),
        corrections: z.int().describe('Final results that get a correction'),
        sharedRaces: z.int().describe('Races in which both parties stood'),
      })
      .partial(),
  }),
};
const merge = { access: ['admin'], input: into.extend({ id: replayId, reason: text(1, 500) }), output: done };

export const calls = {
  previewPartyMerge: {
    route: 'GET /admin/parties/:partyId/merge',
    summary: 'See what merging this party into another would change',
    ...preview,
  },
  mergeParty: {
    route: 'POST /admin/parties/:partyId/merge',
    summary: 'Merge this party into another; each final result that changes gets a correction',
    ...merge,
  },
  previewProfileMerge: {
    route: 'GET /admin/profiles/:profileId/merge',
    summary: 'See what merging this profile into another would change',
    ...preview,
  },
  mergeProfile: {
    route: 'POST /admin/profiles/:profileId/merge',
    summary: 'Merge a profile that belongs to no account into another of the same person',
    ...merge,
  },
};

export const errors = {
  merge_same_ballot: 409,
  merge_has_account: 409,
  merge_with_itself: 422,
};
