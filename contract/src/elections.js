import * as z from 'zod';
import { areaSetTag, electionTag, showing, showingElection } from './cache-tags.js';
import { Candidate, Constituency, Election, LEVELS, Race, Station, Summary } from './election-records.js';
import { flag, id, latitude, longitude, optional, pageInput, pageOf, searchText } from './fields.js';

// A reply to someone's position is never cached, so that the position is kept nowhere.
const fromPosition = { access: 'public', input: z.object({ lat: latitude, lng: longitude }) };
const NearStation = Station.extend({ constituencyName: z.string(), metres: z.int() });
const Bounds = z
  .array(z.number())
  .length(4)
  .describe('West, south, east and north. Across the 180th meridian, west is the greater');

export const calls = {
  listElections: {
    route: 'GET /elections',
    summary: 'List elections, latest first, or the upcoming ones soonest first',
    access: 'public',
    cache: showing('elections'),
    input: z.object({
      status: optional(Election.shape.status),
      level: optional(z.enum(LEVELS)),
      ...pageInput,
    }),
    output: pageOf(Election.extend({ hasResults: z.boolean(), isCounting: z.boolean() })),
  },
  getElection: {
    route: 'GET /elections/:electionId',
    summary: 'Read an election with its seats, votes and turnout',
    access: 'public',
    cache: showingElection('parties'),
    output: Election.extend({ summary: Summary }),
  },
  listConstituencies: {
    route: 'GET /elections/:electionId/constituencies',
    summary: "Search an election's constituencies by name or code",
    access: 'public',
    cache: showingElection('parties', 'people'),
    input: z.object({ q: searchText, ...pageInput }),
    output: pageOf(Constituency.extend({ winners: z.array(Candidate) })),
  },
  locateConstituency: {
    route: 'GET /elections/:electionId/locate',
    summary: 'Find the constituency whose exact boundary holds a point',
    ...fromPosition,
    output: z.object({ constituency: Constituency.nullable() }),
  },
  getResults: {
    route: 'GET /constituencies/:constituencyId/results',
    summary: "Read a constituency's candidates, votes, turnout, change and corrections",
    access: 'public',
    cache: (_, { election }) => showing(areaSetTag(election.setId), 'parties', 'people'),
    output: Race,
  },
  listStations: {
    route: 'GET /constituencies/:constituencyId/stations',
    summary: "Search a constituency's polling stations by name or address",
    access: 'public',
    cache: showing('stations'),
    input: z.object({ q: searchText, ...pageInput }),
    output: pageOf(Station),
  },
  getStation: {
    route: 'GET /stations/:stationId',
    summary: 'Read one polling station',
    access: 'public',
    cache: showing('stations'),
    output: Station.extend({ version: z.string() }),
  },
  listNearestStations: {
    route: 'GET /elections/:electionId/nearest-stations',
    summary: 'List the polling stations nearest to a point, whichever constituency they serve',
    ...fromPosition,
    input: fromPosition.input.extend({ limit: pageInput.limit }),
    output: z.object({ items: z.array(NearStation) }),
  },
  lookAround: {
    route: 'POST /elections/:electionId/surroundings',
    summary:
      "Find a point's constituency and nearest stations. It writes nothing, and keeps the point out of the URL, which proxies log",
    rate: 'stationSearch',
    ...fromPosition,
    output: z.object({ constituency: Constituency.nullable(), stations: z.array(NearStation) }),
  },
  getStationPins: {
    route: 'GET /elections/:electionId/station-pins',
    summary: 'Read where the polling stations are, within a box. A crowd of them comes merged',
    access: 'public',
    cache: showing('stations'),
    input: z.object({
      west: longitude.default(-180),
      south: latitude.default(-90),
      east: longitude.default(180),
      north: latitude.default(90),
    }),
    output: z.object({
      merged: z.boolean(),
      pins: z.array(z.array(z.number()).describe('Longitude, latitude and the number of stations')),
    }),
  },
  getBoundary: {
    route: 'GET /constituencies/:constituencyId/boundary',
    summary: "Read a constituency's exact boundary as a GeoJSON feature",
    access: 'public',
    cache: (_, { properties }) => showing(electionTag(properties.electionId)),
    output: z.object({
      type: z.literal('Feature'),
      properties: Constituency,
      geometry: z.object({ type: z.string(), coordinates: z.array(z.unknown()) }).nullable(),
    }),
  },
  getOverview: {
    route: 'GET /elections/:electionId/overview',
    summary: 'Read every boundary, simplified, as TopoJSON, and who won within each',
    access: 'public',
    cache: ({ electionId, outlines }) =>
      outlines ? showing('boundaries') : showing(electionTag(electionId)),
    input: z.object({
      outlines: flag.optional().describe('Only the shapes are wanted, so `wonBy` may be a minute old'),
    }),
    output: z.object({
      topology: z
        .looseObject({})
        .nullable()
        .describe('Its object "areas" is in the order of `constituencies`'),
      constituencies: z.array(
        z.object({
          id,
          name: z.string(),
          wonBy: z
            .string()
            .nullable()
            .describe('The id of the party with most seats, "no-party" or "shared"'),
        }),
      ),
    }),
  },
  getMapStart: {
    route: 'GET /map',
    summary: "Choose the election and place that a map opens on, from a voter's constituency",
    access: 'public',
    cache: showing('elections'),
    input: z.object({ electionId: optional(id), constituencyId: optional(id) }),
    output: z.object({
      election: Election.nullable(),
      constituency: Constituency.nullable(),
      bounds: Bounds.nullable(),
    }),
  },
  downloadResults: {
    route: 'GET /elections/:electionId/results.csv',
    summary: "Download an election's candidates and votes",
    access: 'public',
    input: z.object({ constituencyId: optional(id) }),
    produces: 'text/csv',
  },
  downloadStations: {
    route: 'GET /elections/:electionId/stations.csv',
    summary: "Download an election's polling stations",
    access: 'public',
    produces: 'text/csv',
  },
  downloadBoundaries: {
    route: 'GET /elections/:electionId/boundaries.geojson',
    summary: "Download an election's exact boundaries with their winners",
    priority: 'low',
    access: 'public',
    produces: 'application/geo+json',
  },
};
