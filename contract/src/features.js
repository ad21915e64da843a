import * as accounts from './accounts.js';
import * as admin from './admin.js';
import * as alerts from './alerts.js';
import * as areas from './areas.js';
import * as checklists from './checklists.js';
import * as complaints from './complaints.js';
import * as confirmations from './confirmations.js';
import * as counts from './counts.js';
import * as elections from './elections.js';
import * as general from './general.js';
import * as gigs from './gigs.js';
import * as guides from './guides.js';
import * as home from './home.js';
import * as imports from './imports.js';
import * as inbox from './inbox.js';
import * as liveResults from './live-results.js';
import * as media from './media.js';
import * as merges from './merges.js';
import * as moderation from './moderation.js';
import * as news from './news.js';
import * as notifications from './notifications.js';
import * as officialData from './official-data.js';
import * as polling from './polling.js';
import * as profiles from './profiles.js';
import * as publicRecords from './public-records.js';
import * as reports from './reports.js';
import * as results from './results.js';
import * as roleRequests from './role-requests.js';
import * as shell from './shell.js';
import * as supports from './supports.js';
import * as stations from './stations.js';
import * as surveys from './surveys.js';
import * as tables from './tables.js';
import * as tasks from './tasks.js';
import * as teams from './teams.js';
import * as translations from './translations.js';
import * as voters from './voters.js';

/** Each feature exports its `calls`, and any `errors` and `noticeKinds`. Their words are in `locales/`, under its name. */
export const features = {
  accounts,
  admin,
  alerts,
  areas,
  checklists,
  complaints,
  confirmations,
  counts,
  elections,
  general,
  gigs,
  guides,
  home,
  imports,
  inbox,
  liveResults,
  media,
  merges,
  moderation,
  news,
  notifications,
  officialData,
  polling,
  profiles,
  publicRecords,
  reports,
  results,
  roleRequests,
  shell,
  supports,
  stations,
  surveys,
  tables,
  tasks,
  teams,
  translations,
  voters,
};
