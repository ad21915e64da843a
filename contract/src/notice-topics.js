/** What a person can switch pushes off for. */
export const TOPICS = [
  'petitions',
  'tasks',
  'reports',
  'team',
  'alerts',
  'dates',
  'results',
  'surveys',
  'gigs',
  'account',
];
