import { calls } from './calls.js';

const ANYTHING = null;

/**
 * For each feature, the other features and single calls whose replies its writes and events can change. A feature that
 * is not listed is taken to change everything and to be changed by everything, so leaving one out only costs requests.
 */
export const CHANGES = {
  accounts: ANYTHING,
  admin: ANYTHING,
  alerts: ['notifications'],
  areas: ANYTHING,
  checklists: ['polling'],
  complaints: ['inbox', 'home', 'getProfile', 'compareCandidates', 'getTask'],
  counts: ['polling'],
  elections: [],
  gigs: ['reports'],
  guides: ['elections', 'officialData', 'home', 'admin'],
  home: [],
  imports: ANYTHING,
  inbox: ['complaints', 'home', 'getProfile', 'compareCandidates', 'tasks', 'getTeamOverview', 'shell'],
  liveResults: ['getResults'],
  media: [],
  moderation: ANYTHING,
  news: ['home', 'admin'],
  notifications: ['shell'],
  officialData: ANYTHING,
  polling: ['counts', 'checklists'],
  profiles: ANYTHING,
  reports: ['teams', 'polling', 'gigs', 'notifications', 'shell'],
  roleRequests: ANYTHING,
  shell: [],
  stations: ANYTHING,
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
