export const TOPIC_ICONS = {
  petitions: 'message-square',
  tasks: 'check-square',
  reports: 'file-text',
  team: 'users',
  alerts: 'volume-2',
  dates: 'calendar',
  results: 'award',
  surveys: 'bar-chart-2',
  gigs: 'briefcase',
  account: 'user',
};
