import accounts from './accounts.json' with { type: 'json' };
import admin from './admin.json' with { type: 'json' };
import alerts from './alerts.json' with { type: 'json' };
import areas from './areas.json' with { type: 'json' };
import checklists from './checklists.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import complaints from './complaints.json' with { type: 'json' };
import confirmations from './confirmations.json' with { type: 'json' };
import counts from './counts.json' with { type: 'json' };
import elections from './elections.json' with { type: 'json' };
import general from './general.json' with { type: 'json' };
import gigs from './gigs.json' with { type: 'json' };
import guides from './guides.json' with { type: 'json' };
import home from './home.json' with { type: 'json' };
import imports from './imports.json' with { type: 'json' };
import inbox from './inbox.json' with { type: 'json' };
import liveResults from './live-results.json' with { type: 'json' };
import maps from './maps.json' with { type: 'json' };
import media from './media.json' with { type: 'json' };
import merges from './merges.json' with { type: 'json' };
import moderation from './moderation.json' with { type: 'json' };
import news from './news.json' with { type: 'json' };
import notifications from './notifications.json' with { type: 'json' };
import officialData from './official-data.json' with { type: 'json' };
import outbox from './outbox.json' with { type: 'json' };
import polling from './polling.json' with { type: 'json' };
import profiles from './profiles.json' with { type: 'json' };
import publicRecords from './public-records.json' with { type: 'json' };
import reports from './reports.json' with { type: 'json' };
import results from './results.json' with { type: 'json' };
import roleRequests from './role-requests.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import stations from './stations.json' with { type: 'json' };
import supports from './supports.json' with { type: 'json' };
import surveys from './surveys.json' with { type: 'json' };
import tables from './tables.json' with { type: 'json' };
import tasks from './tasks.json' with { type: 'json' };
import teams from './teams.json' with { type: 'json' };
import translations from './translations.json' with { type: 'json' };
import voters from './voters.json' with { type: 'json' };

export const strings = {
  accounts,
  admin,
  alerts,
  areas,
  checklists,
  common,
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
  maps,
  media,
  merges,
  moderation,
  news,
  notifications,
  officialData,
  outbox,
  polling,
  profiles,
  publicRecords,
  reports,
  results,
  roleRequests,
  settings,
  stations,
  supports,
  surveys,
  tables,
  tasks,
  teams,
  translations,
  voters,
};
