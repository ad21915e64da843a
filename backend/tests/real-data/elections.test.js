import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { neighbors } from 'topojson-client';
import { electionOffice } from '../support/imports.js';
import { AUSTRALIA_BOUNDARIES, UK_FILES, UK_RESULTS } from '../support/real-files.js';

const skip = !process.env.REAL_DATA_DIR && 'REAL_DATA_DIR is not set';
const office = electionOffice();
const file = (name) => readFileSync(path.join(process.env.REAL_DATA_DIR, name));
const load = (election, [kind, name, options]) => election.load(kind, file(name), options);
const percent = (share) => (share * 100).toFixed(1);
const seatsBy = (field, { parties }) =>
  Object.fromEntries(parties.filter((party) => party.seats).map((party) => [party[field], party.seats]));
const winners = ({ results }) =>
  results.filter((result) => result.isWinner).map(({ name, votes }) => [name, votes]);

async function located(election, lat, lng) {
  return (await office.server.visitor.locateConstituency({ electionId: election.id, lat, lng })).constituency
    ?.name;
}

let uk;

test('the UK 2024 files give the published seats, votes and turnout', { skip }, async () => {
  uk = await office.election({ title: 'UK 2024', date: '2024-07-04', timeZone: 'Europe/London' });
  const reports = [];
  for (const published of UK_FILES) reports.push(await load(uk, published));
  const [drawn, , counted] = reports;
  assert.deepEqual([drawn.imported, counted.imported, counted.warnings.slice(1)], [650, 4515, []]);

  const summary = await uk.summary();
  assert.deepEqual(seatsBy('shortName', summary), {
    Lab: 411,
    Con: 121,
    LD: 72,
    SNP: 9,
    SF: 7,
    Ind: 6,
    RUK: 5,
    DUP: 5,
    Green: 4,
    PC: 4,
    SDLP: 2,
    APNI: 1,
    TUV: 1,
    UUP: 1,
    Spk: 1,
  });
  assert.deepEqual(
    [summary.totalVotes, percent(summary.turnout), summary.parties[0].name],
    [28_809_340, '59.7', 'Labour'],
  );
  const hendon = await uk.race('Hendon');
  assert.deepEqual(
    [winners(hendon), hendon.majority, percent(hendon.turnout)],
    [[['David Pinto-Duschinsky', 15_855]], 15, '55.1'],
  );

  assert.equal(await located(uk, 51.5007, -0.1246), 'Cities of London and Westminster');
  assert.equal(await located(uk, 55.9486, -3.1999), 'Edinburgh East and Musselburgh');
  assert.equal(await located(uk, 53.256, -4.31), 'Ynys Môn');
  assert.equal(await located(uk, 54, -5), undefined);
});

test(
  'the UK results change nothing a second time, and namesakes have their own profiles',
  { skip },
  async () => {
    const again = await uk.load('results', file('uk-2024/candidacies.csv'), UK_RESULTS);
    assert.deepEqual(again.changes, { added: 0, updated: 0, unchanged: 4515, corrected: 0 });
    const profiles = office.server.ctx.db.read.selectFrom('profiles').select('id');
    assert.equal((await profiles.where('name', '=', 'Niko Omilana').execute()).length, 11);
  },
);

test(
  'the UK overview is under 150 KB compressed, and neighbours share their borders',
  { skip },
  async (t) => {
    const overview = await office.server.visitor.getOverview({ electionId: uk.id });
    const bytes = gzipSync(JSON.stringify(overview)).length;
    t.diagnostic(`${bytes} bytes`);
    assert.ok(bytes <= 150_000);
    const names = overview.constituencies.map(({ name }) => name);
    const beside = neighbors(overview.topology.objects.areas.geometries)[names.indexOf('Hendon')];
    assert.ok(beside.some((index) => names[index] === 'Chipping Barnet'));
  },
);

test('a UK by-election shares its area with the general election', { skip }, async () => {
  const later = await office.election({ title: 'Runcorn', date: '2025-05-01', sameAreasAs: uk.id });
  await later.load('results', file('uk-2024/by-election-candidacies.csv'), {
    ...UK_RESULTS,
    columns: { ...UK_RESULTS.columns, candidateCode: null },
    only: { 'Election date': '01/05/2025' },
  });
  const race = await later.race('Runcorn and Helsby');
  assert.deepEqual(
    [winners(race)[0][0], race.majority, race.previous.title, race.hasBoundary],
    ['Sarah Joanne Pochin', 6, 'UK 2024', true],
  );
});

test('Trafford’s stations fall into three UK constituencies by boundary', { skip }, async () => {
  const options = { columns: { code: 'id', lng: 'lon' } };
  assert.equal(
    (await uk.load('stations', file('trafford/trafford_polling_stations.csv'), options)).imported,
    81,
  );
  const seats = ['Altrincham and Sale West', 'Stretford and Urmston', 'Wythenshawe and Sale East'];
  assert.deepEqual(
    (await Promise.all(seats.map(uk.stations))).map(({ length }) => length),
    [36, 34, 11],
  );

  const points = await uk.load('stations', file('trafford/trafford_polling_stations.geojson'), {
    columns: { code: 'id' },
  });
  assert.deepEqual([points.changes.added, (await uk.summary()).stationCount], [0, 81]);
});

test('Trafford’s one results file gives three winners a ward in 2023', { skip }, async () => {
  const council = await office.election({ level: 'local', date: '2023-05-04' });
  const results = file('trafford/trafford_council_election_results.csv');
  const only = { ElectionDate: '2023-05-04' };
  const wards = {
    code: 'ElectoralAreaURI',
    name: 'ElectoralAreaLabel',
    registeredVoters: 'EligibleElectorate',
    ballotsCast: 'VotesCast',
  };
  const lines = {
    constituency: 'ElectoralAreaURI',
    name: ['CandidateForenames', 'CandidateSurname'],
    party: 'PoliticalPartyLabel',
    votes: 'VotesWon',
    isWinner: 'Elected',
  };
  assert.equal((await council.load('constituencies', results, { only, columns: wards })).imported, 21);
  assert.equal((await council.load('results', results, { only, columns: lines })).imported, 236);

  assert.deepEqual(Object.values(seatsBy('name', await council.summary())), [41, 10, 6, 6]);
  const ward = await council.race('Altrincham');
  assert.deepEqual(
    [winners(ward).map(([, votes]) => votes), ward.seats, percent(ward.turnout)],
    [[1980, 1947, 1896], 3, '41.8'],
  );
});

test(
  'the Australian files match by name, take winners from their column and keep every polling place',
  { skip },
  async () => {
    const house = await office.election({ date: '2019-05-18', timeZone: 'Australia/Sydney' });
    const drawn = await load(house, AUSTRALIA_BOUNDARIES);
    const counted = await house.load(
      'results',
      file('australia-2019/HouseFirstPrefsByCandidateByVoteTypeDownload-24310.csv'),
      {
        matchBy: 'name',
        except: { CandidateID: '999' },
        columns: {
          constituency: 'DivisionNm',
          candidateCode: 'CandidateID',
          name: ['GivenNm', 'Surname'],
          party: 'PartyNm',
          partyShort: 'PartyAb',
          votes: 'TotalVotes',
          isWinner: 'Elected',
        },
      },
    );
    const placed = await house.load(
      'stations',
      file('australia-2019/GeneralPollingPlacesDownload-24310.csv'),
      {
        matchBy: 'name',
        columns: {
          constituency: 'DivisionNm',
          code: 'PollingPlaceID',
          name: 'PollingPlaceNm',
          address: 'PremisesNm',
        },
      },
    );
    assert.deepEqual([drawn.imported, counted.imported, placed.imported], [151, 1056, 8875]);
    assert.match(counted.warnings.join(), /lacks the most votes in: .*Indi/);
    assert.match(placed.warnings.join(), /571 of the stations have no position/);

    const summary = await house.summary();
    assert.deepEqual(seatsBy('shortName', summary), {
      ALP: 68,
      LP: 44,
      LNP: 23,
      NP: 10,
      IND: 3,
      GRN: 1,
      KAP: 1,
      XEN: 1,
    });
    assert.deepEqual([summary.totalVotes, summary.turnout, summary.stationCount], [14_253_393, null, 8875]);
    const indi = await house.race('Indi');
    assert.deepEqual(
      [winners(indi), indi.majority, indi.results.length, indi.stationCount],
      [[['Helen HAINES', 32_664]], null, 7, 79],
    );
    assert.equal(await located(house, -23.698, 133.8807), 'Lingiari');
    assert.equal(await located(house, -33.8568, 151.2153), undefined);
  },
);

test('the import screen suggests the right columns for the published files', { skip }, async () => {
  const suggested = async (kind, name) =>
    (await office.admin.inspectImport({ electionId: uk.id, kind, file: file(name) })).columns;
  const chosen = (columns) => Object.fromEntries(Object.entries(columns).filter(([, headers]) => headers));
  assert.deepEqual(chosen(await suggested('constituencies', 'uk-2024/boundaries.geojson')), {
    code: ['PCON24CD'],
    name: ['PCON24NM'],
  });
  assert.deepEqual(chosen(await suggested('results', 'uk-2024/candidacies.csv')), {
    constituency: ['ONS ID'],
    candidateCode: ['DC Person ID'],
    name: ['Candidate first name', 'Candidate surname'],
    party: ['Party name'],
    partyShort: ['Party abbreviation'],
    votes: ['Votes'],
  });
  assert.deepEqual(chosen(await suggested('stations', 'trafford/trafford_polling_stations.csv')), {
    code: ['id'],
    name: ['name'],
    address: ['address'],
    lat: ['lat'],
    lng: ['lon'],
  });
});

test('Pakistan’s impossible turnouts are refused with their rows', { skip }, async () => {
  const punjab = await office.election({ level: 'provincial', date: '2013-05-11' });
  const { status, body } = await punjab.attempt('constituencies', file('pakistan/pk_constituency_data.csv'), {
    only: { election_date: '2013-05-11', assembly: 'Provincial', province: 'Punjab' },
    columns: {
      code: 'constituency_number',
      name: 'constituency_name',
      registeredVoters: 'voter_reg',
      ballotsCast: 'votes_cast',
    },
  });
  assert.deepEqual([status, body.rejectedRows.length], [422, 1]);
  assert.match(body.rejectedRows[0].problems[0], /ballots cast is more than the .* registered voters/);
});
