import * as z from 'zod';
import { STATUSES } from './complaint-rules.js';
import { id, optional, pageInput, pageOf, time } from './fields.js';

export const RECORD_COUNTS = ['received', 'answered', 'resolved'];

/** Every linked candidate's handling of petitions, by the same rules. */
export const PublicRecord = z.object({
  received: z.int(),
  answered: z.int(),
  resolved: z.int(),
  medianDaysToAnswer: z.number().nullable(),
});

const Petition = z.object({
  id,
  title: z.string(),
  status: z.enum(STATUSES),
  supportCount: z.int(),
  promotedAt: time,
  daysToAnswer: z.number().nullable(),
  credited: z.boolean(),
});

const selection = { figure: z.enum(RECORD_COUNTS).default('received'), constituencyId: optional(id) };

export const calls = {
  listRecordPetitions: {
    route: 'GET /profiles/:profileId/record',
    summary: "List the petitions behind one figure of a candidate's record, in every seat or one",
    access: 'public',
    input: z.object({ ...selection, ...pageInput }),
    output: pageOf(Petition, { name: z.string(), record: PublicRecord }),
  },
  exportRecordPetitions: {
    route: 'GET /profiles/:profileId/record/export',
    summary: 'Download those petitions as a spreadsheet, with the method',
    access: 'public',
    input: z.object(selection),
    produces: 'text/csv',
  },
  compareRecords: {
    route: 'GET /constituencies/:constituencyId/records',
    summary: "The records of a seat's candidates, in alphabetical order. One without an account has none",
    access: 'public',
    output: z.object({
      constituencyName: z.string(),
      items: z.array(
        z.object({
          profileId: id,
          name: z.string(),
          partyName: z.string().nullable(),
          holdsOffice: z.boolean(),
          linkedAt: time,
          record: PublicRecord.nullable(),
        }),
      ),
    }),
  },
  exportRecords: {
    route: 'GET /constituencies/:constituencyId/records/export',
    summary: 'Download that comparison as a spreadsheet, with the method',
    access: 'public',
    produces: 'text/csv',
  },
};
