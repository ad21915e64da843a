// Published files under REAL_DATA_DIR, each as the `[kind, file, options]` of its import.

const UK_FIGURES = {
  columns: {
    code: 'ONS ID',
    name: 'Constituency name',
    registeredVoters: 'Electorate',
    spoiltBallots: 'Invalid votes',
  },
};
export const UK_RESULTS = {
  winners: 'most-votes',
  columns: {
    constituency: 'ONS ID',
    candidateCode: 'DC Person ID',
    name: ['Candidate first name', 'Candidate surname'],
    party: 'Party name',
    partyShort: 'Party abbreviation',
  },
};
export const UK_FILES = [
  ['constituencies', 'uk-2024/boundaries.geojson', { columns: { code: 'PCON24CD', name: 'PCON24NM' } }],
  ['constituencies', 'uk-2024/constituencies.csv', UK_FIGURES],
  ['results', 'uk-2024/candidacies.csv', UK_RESULTS],
];
export const AUSTRALIA_BOUNDARIES = [
  'constituencies',
  'australia-2019/boundaries.geojson',
  { columns: { code: 'ced_code_2018', name: 'ced_name_2018' }, except: { areasqkm_2018: '0' } },
];
