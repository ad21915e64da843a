import * as z from 'zod';
import { showingElection } from './cache-tags.js';
import { Station } from './election-records.js';
import {
  done,
  formVersion,
  id,
  integer,
  latitude,
  longitude,
  optional,
  pageInput,
  pageOf,
  position,
  replayId,
  text,
  typedTime,
  wholePosition,
} from './fields.js';
import { IMPORT_FIELDS } from './imports.js';
import { EDITOR_ROLES } from './official-data.js';

const open = { access: 'public', cache: showingElection('stations') };

const District = z.object({
  code: z.string(),
  name: z.string(),
  registeredVoters: z.int().nullable(),
  constituencyId: id,
  constituencyName: z.string(),
  areaId: id,
});

const Assignment = z.object({
  district: District.nullable().describe('Null unless exactly one district fits'),
  stations: z.array(Station),
  boundary: z
    .object({ type: z.string(), coordinates: z.array(z.unknown()) })
    .nullable()
    .describe('GeoJSON. Null where none is published, or where it is over 100 KB'),
  choices: z.array(District).describe('Where several districts fit, those to choose from'),
});

const { booths } = IMPORT_FIELDS.stations;
const clockTime = optional(typedTime(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'not_a_clock_time'));
const stationInput = z.object({
  code: optional(text(1, 200)),
  name: text(1, 200),
  address: optional(text(1, 500)),
  ...position,
  booths: optional(integer(booths.min, booths.max)),
  opens: clockTime,
  closes: clockTime,
  accessibility: optional(text(1, 500)),
});
const SavedStation = Station.extend({
  version: z.string(),
  doubts: z.array(z.enum(['far', 'hours'])).describe('What looks like a mistake, and was saved all the same'),
});

export const calls = {
  getMyStation: {
    route: 'GET /elections/:electionId/my-station',
    summary:
      'Read the stations that serve a polling district. `constituencyId` settles a code that several use',
    ...open,
    input: z.object({ district: text(1, 200), constituencyId: optional(id) }),
    output: Assignment,
  },
  locateMyStation: {
    route: 'POST /elections/:electionId/my-station',
    summary:
      'Find the polling district around a point, and its stations. It writes nothing, and keeps the point out of the URL',
    access: 'public',
    input: z.object({ lat: latitude, lng: longitude }),
    output: Assignment,
  },
  listDistricts: {
    route: 'GET /elections/:electionId/districts',
    summary: "Search an election's polling districts by code or locality",
    ...open,
    input: z.object({ q: text(1, 200), ...pageInput }),
    output: pageOf(District),
  },
  addStation: {
    route: 'POST /admin/constituencies/:constituencyId/stations',
    summary: 'Add one polling station by hand',
    access: EDITOR_ROLES,
    input: stationInput.extend({ id: replayId }).check(wholePosition),
    output: SavedStation,
  },
  updateStation: {
    route: 'PUT /admin/stations/:stationId',
    summary: 'Change a polling station',
    access: EDITOR_ROLES,
    input: stationInput.extend({ version: formVersion }).check(wholePosition),
    output: SavedStation,
  },
  deleteStation: {
    route: 'DELETE /admin/stations/:stationId',
    summary: 'Delete a polling station',
    access: EDITOR_ROLES,
    output: done,
  },
  deleteDistrict: {
    route: 'DELETE /admin/constituencies/:constituencyId/districts',
    summary: 'Delete the polling district that has this code',
    access: EDITOR_ROLES,
    input: z.object({ code: text(1, 200) }),
    output: done,
  },
  deleteDistricts: {
    route: 'DELETE /admin/elections/:electionId/districts',
    summary: "Delete all of an election's polling districts, as after importing a wrong file",
    access: ['admin'],
    input: z.object({ reason: text(1, 500) }),
    output: done,
  },
};

export const errors = { position_swapped: 422, position_projected: 422, station_exists: 409 };
