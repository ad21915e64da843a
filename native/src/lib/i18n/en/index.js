import accounts from './accounts.json';
import admin from './admin.json';
import alerts from './alerts.json';
import common from './common.json';
import complaints from './complaints.json';
import elections from './elections.json';
import gigs from './gigs.json';
import guides from './guides.json';
import home from './home.json';
import imports from './imports.json';
import inbox from './inbox.json';
import maps from './maps.json';
import moderation from './moderation.json';
import news from './news.json';
import notifications from './notifications.json';
import outbox from './outbox.json';
import profiles from './profiles.json';
import reports from './reports.json';
import settings from './settings.json';
import stations from './stations.json';
import surveys from './surveys.json';
import tasks from './tasks.json';
import teams from './teams.json';
import voters from './voters.json';

export const en = {
  accounts,
  admin,
  alerts,
  common,
  complaints,
  elections,
  gigs,
  guides,
  home,
  imports,
  inbox,
  maps,
  moderation,
  news,
  notifications,
  outbox,
  profiles,
  reports,
  settings,
  stations,
  surveys,
  tasks,
  teams,
  voters,
};
