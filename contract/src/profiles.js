import * as z from 'zod';
import { showing } from './cache-tags.js';
import { pastYear, personName } from './accounts.js';
import { PublicRecord } from './public-records.js';
import {
  day,
  done,
  formVersion,
  id,
  integer,
  mediaUrl,
  optional,
  pageInput,
  pageOf,
  replayId,
  searchText,
  text,
} from './fields.js';

export const PROFILE_ROLES = ['candidate', 'organisation', 'observer', 'news', 'admin'];

// A term of office may end in a year to come.
const endYear = integer(1900, 9999).refine((year) => year <= new Date().getFullYear() + 10, 'distant_year');
const ExperienceInput = z
  .object({ role: text(1, 120), from: pastYear, to: optional(endYear) })
  .refine(({ from, to }) => (to ?? from) >= from, { path: ['to'], error: 'years_reversed' });

const ownFields = {
  bio: text(0, 4000),
  partyId: optional(id),
  photoUrl: optional(mediaUrl),
  experience: z.array(ExperienceInput).max(30),
};
const partyFields = {
  name: text(1, 200),
  shortName: optional(text(1, 40)),
  colour: optional(
    z
      .string()
      .trim()
      .toLowerCase()
      .regex(/^#[0-9a-f]{6}$/, 'bad_colour'),
  ),
  symbolUrl: optional(mediaUrl),
  bio: text(0, 4000),
};
export const ProfileInput = z.object({ name: personName, ...ownFields });
export const PartyInput = z.object(partyFields);

const Party = z.object({
  id,
  name: z.string(),
  shortName: z.string().nullable(),
  colour: z.string().nullable(),
  symbolUrl: z.string().nullable(),
  bio: z.string(),
  version: z.string(),
});

const ProfileSummary = z.object({
  id,
  name: z.string(),
  orgName: z.string().nullable().describe('The organisation that an administrator approved'),
  partyId: id.nullable(),
  partyName: z.string().nullable(),
  photoUrl: z.string().nullable(),
  verified: z.boolean(),
  /** Where they stand or last stood, which tells namesakes apart. */
  place: z.string().nullable(),
});

const Profile = ProfileSummary.extend({
  userId: id.nullable(),
  bio: z.string(),
  selfPublished: z.boolean(),
  hidden: z.boolean(),
  version: z.string(),
  experience: z.array(z.object({ role: z.string(), from: z.int(), to: z.int().nullable() })),
  candidacies: z.array(
    z.object({ id, constituencyId: id, constituencyName: z.string(), holdsOffice: z.boolean() }),
  ),
  contests: z.array(
    z.object({
      electionId: id,
      electionTitle: z.string(),
      date: day,
      constituencyId: id,
      constituencyName: z.string(),
      partyName: z.string().nullable(),
      votes: z.int().nullable(),
      share: z.number().nullable(),
      isWinner: z.boolean(),
      provisional: z.boolean(),
      cancelled: z.boolean(),
    }),
  ),
  /** Null for someone who has no account here, and so receives no petitions. */
  record: PublicRecord.nullable(),
});

const forEveryone = { access: 'public', cache: showing('elections', 'parties', 'people') };
const access = ['admin'];
const withReason = z.object({ reason: text(1, 500) });

export const calls = {
  listProfiles: {
    route: 'GET /profiles',
    summary: 'Search politicians and others with a profile, alphabetically',
    ...forEveryone,
    input: z.object({ q: searchText, partyId: optional(id), ...pageInput }),
    output: pageOf(ProfileSummary),
  },
  getProfile: {
    route: 'GET /profiles/:profileId',
    summary: 'Read a profile with its contests and public record',
    access: 'public',
    output: Profile,
  },
  compareCandidates: {
    route: 'GET /constituencies/:constituencyId/profiles',
    summary: "Read the profiles of a constituency's candidates, alphabetically",
    access: 'public',
    output: z.object({ constituencyName: z.string(), items: z.array(Profile) }),
  },
  getMyProfile: {
    route: 'GET /me/profile',
    summary: 'Read your own profile',
    access: PROFILE_ROLES,
    output: z.object({ profile: Profile.nullable() }),
  },
  saveMyProfile: {
    route: 'PATCH /me/profile',
    summary: 'Publish or change your own profile',
    access: PROFILE_ROLES,
    input: z.object(ownFields).partial(),
    output: Profile,
  },
  listParties: {
    route: 'GET /parties',
    summary: 'Search parties, alphabetically',
    ...forEveryone,
    input: z.object({ q: searchText, ...pageInput }),
    output: pageOf(Party),
  },
  getParty: {
    route: 'GET /parties/:partyId',
    summary: 'Read a party with its results by election',
    ...forEveryone,
    output: Party.extend({
      contests: z.array(
        z.object({
          electionId: id,
          electionTitle: z.string(),
          date: day,
          candidates: z.int(),
          seats: z.int(),
          provisional: z.boolean(),
          votes: z.int().nullable(),
        }),
      ),
    }),
  },
  createProfile: {
    route: 'POST /admin/profiles',
    summary: 'Add a profile',
    access,
    input: ProfileInput.partial().extend({ id: replayId, name: personName }),
    output: Profile,
  },
  updateProfile: {
    route: 'PATCH /admin/profiles/:profileId',
    summary: 'Change a profile',
    access,
    input: ProfileInput.partial().extend({ version: formVersion }),
    output: Profile,
  },
  deleteProfile: {
    route: 'DELETE /admin/profiles/:profileId',
    summary: 'Delete a profile that is on no ballot and belongs to no account',
    access,
    input: withReason,
    output: done,
  },
  addCandidacy: {
    route: 'POST /admin/profiles/:profileId/candidacies',
    summary: 'Link a profile to a constituency, or change whether it holds the office there',
    access,
    input: z.object({ constituencyId: id, holdsOffice: z.boolean().default(false) }),
    output: Profile,
  },
  endCandidacy: {
    route: 'DELETE /admin/candidacies/:candidacyId',
    summary: 'End a candidacy and its powers',
    access,
    output: done,
  },
  createParty: {
    route: 'POST /admin/parties',
    summary: 'Add a party',
    access,
    input: PartyInput.partial().extend({ id: replayId, name: partyFields.name }),
    output: Party,
  },
  updateParty: {
    route: 'PATCH /admin/parties/:partyId',
    summary: 'Change a party',
    access,
    input: PartyInput.partial().extend({ version: formVersion }),
    output: Party,
  },
  deleteParty: {
    route: 'DELETE /admin/parties/:partyId',
    summary: 'Delete a party that is on no ballot',
    access,
    input: withReason,
    output: done,
  },
};

export const errors = {
  own_words: 409,
  on_a_ballot: 409,
  profile_has_account: 409,
  years_reversed: 422,
  distant_year: 422,
  bad_colour: 422,
  unknown_party: 422,
};
