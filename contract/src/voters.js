import * as z from 'zod';
import {
  done,
  flag,
  formVersion,
  id,
  optional,
  pageInput,
  pageOf,
  replayId,
  searchText,
  text,
} from './fields.js';
import { LIMITS } from './limits.js';
import { fromJson, sheetInput, sheetOutput } from './tables.js';

export const CONTACT_STATUSES = ['not_contacted', 'contacted', 'unreachable', 'do_not_contact'];
export const VOTER_LIMITS = { tags: 10, picked: 1000 };

/** The columns of a voter file, as the table reader takes them. */
export const VOTER_FILE_FIELDS = {
  name: { required: true, max: 200, headers: ['full name', 'voter name'] },
  serialNo: { required: true, max: 50, headers: ['serial', 'serial number'] },
  constituencyCode: { required: true, max: 200, headers: ['constituency'] },
  block: { max: 50, headers: ['block code', 'block no', 'block number', 'census block', 'part no'] },
  station: { max: 200, headers: ['polling station', 'station name', 'polling unit', 'booth'] },
  address: { max: 300, headers: ['home address'] },
  phone: { max: 60, headers: ['phone number', 'phone no', 'mobile', 'mobile number', 'telephone'] },
};

const contactStatus = z.enum(CONTACT_STATUSES);
const withoutHash = (typed) => (typeof typed === 'string' ? typed.replace(/^[#\s]+/, '') : typed);
const tag = z.preprocess(withoutHash, text(1, 30).toLowerCase());
const textOf = (field, min = 0) => text(min, VOTER_FILE_FIELDS[field].max);
const details = {
  block: textOf('block'),
  station: textOf('station'),
  address: textOf('address'),
  phone: textOf('phone'),
};
export const VOTER_DETAILS = Object.keys(details);

const voterFields = {
  name: textOf('name', 1),
  serialNo: textOf('serialNo', 1),
  constituencyId: id,
  ...z.object(details).partial().shape,
  contactStatus,
  tags: z.array(tag).max(VOTER_LIMITS.tags),
};

const VoterEntry = z.object({
  id,
  ownerId: id,
  constituencyId: id,
  constituencyName: z.string(),
  name: z.string(),
  serialNo: z.string(),
  ...details,
  contactStatus,
  tags: z.array(z.string()),
  version: z.string(),
});

/** Whose list is meant. Without it, your own, or else the first that a team opens to you. */
const ownerId = optional(id);
const filters = {
  q: searchText,
  contactStatus: optional(contactStatus),
  tag: optional(tag),
  block: optional(details.block),
  station: optional(details.station),
};

/** Some entries by id, or all that match the filters. Empty filters mean the whole list. */
const selection = {
  ownerId,
  voterIds: z.array(id).min(1).max(VOTER_LIMITS.picked).optional(),
  matching: z.strictObject(filters).optional(),
};
const someSelected = z.refine(({ voterIds, matching }) => Boolean(voterIds || matching), {
  path: ['voterIds'],
  error: 'required',
});

const nameChange = z.enum(['respelling', 'another_person']);
const scope = {
  opens: z.enum(['nothing', 'part', 'whole']),
  blocks: z.array(textOf('block', 1)).max(200).default([]),
  stations: z.array(textOf('station', 1)).max(200).default([]),
};

export const calls = {
  listVoters: {
    route: 'GET /voters',
    summary: 'Search a voter list by name, serial number, address, phone, block or station',
    input: z.object({ ownerId, ...filters, ...pageInput }),
    output: pageOf(VoterEntry, {
      ownerId: id,
      access: z.enum(['owner', 'whole', 'part']),
      lists: z.array(z.object({ ownerId: id, name: z.string() })),
    }),
  },
  countVoters: {
    route: 'GET /voters/totals',
    summary: 'Count the entries that match, and those of each contact status that match the other filters',
    input: z.object({ ownerId, ...filters }),
    output: z.object({ total: z.int(), statuses: z.array(z.object({ contactStatus, count: z.int() })) }),
  },
  listVoterGroups: {
    route: 'GET /voters/groups',
    summary: "List a voter list's blocks, stations or tags, each with its number of entries",
    input: z.object({
      ownerId,
      by: z.enum(['block', 'station', 'tag']).default('block'),
      q: searchText,
      ...pageInput,
    }),
    output: pageOf(z.object({ name: z.string(), count: z.int() })),
  },
  exportVoters: {
    route: 'GET /voters/export',
    summary: 'Download the entries that match, from your own list',
    input: z.object({ ownerId, ...filters }),
    produces: 'text/csv',
  },
  addVoter: {
    route: 'POST /voters',
    summary: 'Add an entry',
    input: z.object({
      id: replayId,
      ownerId,
      ...voterFields,
      contactStatus: contactStatus.default('not_contacted'),
      tags: voterFields.tags.default([]),
    }),
    output: VoterEntry,
  },
  updateVoter: {
    route: 'PATCH /voters/:voterId',
    summary: 'Change an entry',
    input: z.object({ ...voterFields, version: formVersion }).partial(),
    output: VoterEntry,
  },
  deleteVoter: { route: 'DELETE /voters/:voterId', summary: 'Delete an entry', output: done },
  updateVoters: {
    route: 'POST /voters/changes',
    summary: 'Set the contact status of many entries, or add or remove a tag',
    input: z
      .object({
        ...selection,
        contactStatus: optional(contactStatus),
        addTag: optional(tag),
        removeTag: optional(tag),
      })
      .check(someSelected),
    output: z.object({ changed: z.int(), keptDoNotContact: z.int(), fullOfTags: z.int() }),
  },
  deleteVoters: {
    route: 'POST /voters/deletions',
    summary: 'Delete many entries of your own list',
    input: z.object(selection).check(someSelected),
    output: z.object({ deleted: z.int() }),
  },
  importVoters: {
    route: 'POST /voters/import',
    summary: 'Import voters from CSV or XLSX; good rows are kept even when bad ones make it 422',
    upload: LIMITS.importBytes,
    rate: 'upload',
    input: z.object({
      ownerId,
      ...sheetInput,
      dryRun: flag.default(false),
      // What a new name on a known entry means: by row, and for every other such row.
      nameChanges: z.preprocess(fromJson, z.record(z.string(), nameChange)).prefault({}),
      otherNameChanges: optional(nameChange),
    }),
    output: z.object({
      imported: z.int(),
      changes: z.object({ added: z.int(), updated: z.int(), unchanged: z.int() }),
      rejected: z.int(),
      namesInDoubt: z.int(),
      rejectedRows: z.array(
        z.object({
          row: z.int(),
          name: z.string().nullable(),
          problems: z.array(z.string()),
          storedName: z.string().optional(),
        }),
      ),
      ...sheetOutput,
    }),
  },
  listVoterAccess: {
    route: 'GET /voters/access',
    summary: 'List the members of your teams to whom your list is open',
    access: ['candidate'],
    input: z.object(pageInput),
    output: pageOf(z.object({ id, name: z.string(), teamName: z.string(), ...scope })),
  },
  setVoterAccess: {
    route: 'PUT /voters/access/:memberId',
    summary: 'Open your whole list, some of its blocks and stations, or none of it to a member of your team',
    access: ['candidate'],
    refreshes: ['voters', 'teams'],
    input: z
      .object(scope)
      .refine(({ opens, blocks, stations }) => opens !== 'part' || blocks.length + stations.length > 0, {
        path: ['blocks'],
        error: 'no_part_chosen',
      }),
    output: done,
  },
};

export const errors = {
  no_voter_list: 403,
  list_owner_only: 403,
  outside_voter_scope: 403,
  serial_taken: 409,
  no_part_chosen: 422,
  voter_rows_rejected: 422,
};
