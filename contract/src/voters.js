import * as z from 'zod';
import { done, id, optional, pageInput, pageOf, replayId, searchText, text } from './fields.js';
import { LIMITS } from './limits.js';
import { encoding } from './tables.js';

export const CONTACT_STATUSES = ['not_contacted', 'contacted', 'unreachable', 'do_not_contact'];

const contactStatus = z.enum(CONTACT_STATUSES);
const tag = text(1, 30).toLowerCase();
const voterFields = {
  name: text(1, 200),
  serialNo: text(1, 50),
  constituencyId: id,
  contactStatus,
  tags: z.array(tag).max(10),
};

const VoterEntry = z.object({
  id,
  ownerId: id,
  constituencyId: id,
  constituencyName: z.string(),
  name: z.string(),
  serialNo: z.string(),
  contactStatus,
  tags: z.array(z.string()),
});

/** Whose list is meant. Without it, your own, or else the first that a team opens to you. */
const ownerId = optional(id);

export const calls = {
  listVoters: {
    route: 'GET /voters',
    summary: 'Search a voter list by name or serial number',
    input: z.object({
      ownerId,
      q: searchText,
      contactStatus: optional(contactStatus),
      tag: optional(tag),
      ...pageInput,
    }),
    output: pageOf(VoterEntry, { ownerId: id, lists: z.array(z.object({ ownerId: id, name: z.string() })) }),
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
    input: z.object(voterFields).partial(),
    output: VoterEntry,
  },
  deleteVoter: { route: 'DELETE /voters/:voterId', summary: 'Delete an entry', output: done },
  importVoters: {
    route: 'POST /voters/import',
    summary:
      'Import name, serialNo and constituencyCode from CSV or XLSX; good rows are kept even when bad ones make it 422',
    upload: LIMITS.importBytes,
    rate: 'upload',
    input: z.object({ ownerId, encoding }),
    output: z.object({
      imported: z.int(),
      rejected: z.int(),
      rejectedRows: z.array(z.object({ row: z.int(), problems: z.array(z.string()) })),
      warnings: z.array(z.string()),
    }),
  },
};

export const errors = {
  no_voter_list: 403,
  serial_taken: 409,
  voter_rows_rejected: 422,
};
