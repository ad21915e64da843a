import * as z from 'zod';
import { showing } from './cache-tags.js';
import { id, optional, pageInput, pageOf, searchText } from './fields.js';

/** An area's id serves as `constituencyId` wherever a home, complaint, survey or alert names one. */
const Area = z.object({ id, code: z.string(), name: z.string(), setId: id, setName: z.string() });

export const calls = {
  listAreas: {
    route: 'GET /areas',
    summary: 'Search the current constituencies, each listed once however many elections use it',
    access: 'public',
    cache: showing('elections'),
    input: z.object({ q: searchText, setId: optional(id), ...pageInput }),
    output: pageOf(Area),
  },
};

export const errors = {
  unknown_constituency: 422,
};
