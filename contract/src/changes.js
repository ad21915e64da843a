import { calls } from './calls.js';

const ANYTHING = null;
const SHOWING_PETITIONS = [
  'complaints',
  'supports',
  'inbox',
  'publicRecords',
  'home',
  'getProfile',
  'compareCandidates',
];

/**
 * For each feature, the other features and single calls whose replies its writes and events can change. A call or
 * an event that this table does not know is taken to change everything and to be changed by everything.
 */
export const CHANGES = {
  accounts: ANYTHING,
  admin: ANYTHING,
  alerts: ['notifications', 'translations'],
  areas: ANYTHING,
  checklists: ['polling'],
  complaints: [...SHOWING_PETITIONS, 'getTask'],
  confirmations: ANYTHING,
  counts: ['polling'],
  elections: [],
  general: [],
  gigs: ['reports'],
  guides: ['elections', 'officialData', 'translations', 'home', 'admin'],
  home: [],
  imports: ANYTHING,
  inbox: [...SHOWING_PETITIONS, 'tasks', 'getTeamOverview', 'shell'],
  liveResults: ['getResults', 'results'],
  media: [],
  merges: ANYTHING,
  moderation: ANYTHING,
  news: ['home', 'admin'],
  notifications: ['shell'],
  officialData: ANYTHING,
  polling: ['counts', 'checklists'],
  profiles: ANYTHING,
  publicRecords: [],
  reports: ['teams', 'polling', 'gigs', 'notifications', 'shell'],
  results: ANYTHING,
  roleRequests: ANYTHING,
  shell: [],
  stations: ANYTHING,
  supports: ANYTHING,
  surveys: ['home'],
  tasks: ['teams', 'getTeamOverview', 'inbox', 'getComplaint', 'shell'],
  teams: [
    'tasks',
    'polling',
    'counts',
    'checklists',
    'reports',
    'alerts',
    'inbox',
    'voters',
    'gigs',
    'getMe',
    'notifications',
    'home',
    'shell',
  ],
  translations: ANYTHING,
  voters: [],
};

/** The feature that an event speaks for, by the first word of its type. */
const EVENT_FEATURES = {
  alert: 'alerts',
  gig: 'gigs',
  keyDate: 'guides',
  petition: 'complaints',
  race: 'liveResults',
  posting: 'polling',
  report: 'reports',
  survey: 'surveys',
  task: 'tasks',
  team: 'teams',
};

const among = (names) => (read) => {
  const feature = calls[read]?.feature;
  return !names || !(feature in CHANGES) || names.includes(feature) || names.includes(read);
};
const changedBy = (feature, ...more) => CHANGES[feature] && [feature, ...CHANGES[feature], ...more];

/** Gives a test of whether this write can change a read, by the read's name. */
export const changedByWrite = (name) => among(calls[name]?.refreshes ?? changedBy(calls[name]?.feature));

/** The same for an event sent to one user, which may come with a notification. */
export const changedByEvent = (type) =>
  among(changedBy(EVENT_FEATURES[type.split('.')[0]], 'notifications', 'shell'));
