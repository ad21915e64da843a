import { TEAM_OWNER_ROLES } from '@election-platform/contract/teams';
import { useMyTeams } from '@/features/teams/use-my-teams';
import { useSession } from '@/lib/session';

const ALERT = { key: 'alert', icon: 'volume-2', href: '/alerts/new', needs: ['candidate', 'lead', 'admin'] };
const POLLSTERS = ['candidate', 'organisation', 'observer', 'news'];

// A group is one job. `needs` lists roles and parts in a team, any of which opens the module, and Home leads with
// those that are `main`.
const GROUPS = {
  run: [
    { key: 'officer', icon: 'briefcase', href: '/admin/appointments', needs: ['officer'], main: true },
    { key: 'admin', icon: 'shield', href: '/admin', needs: ['admin'], main: true },
  ],
  represent: [
    { key: 'inbox', icon: 'inbox', href: '/inbox', needs: ['candidate', 'aide'], main: true },
    { key: 'dashboard', icon: 'trending-up', href: '/inbox/dashboard', needs: ['candidate', 'aide'] },
  ],
  team: [
    {
      key: 'team',
      icon: 'users',
      href: '/teams',
      needs: [...TEAM_OWNER_ROLES, 'member', 'lead'],
      main: true,
    },
    {
      key: 'tasks',
      icon: 'check-square',
      href: '/tasks',
      needs: ['candidate', 'member', 'lead'],
      main: true,
    },
    { key: 'reports', icon: 'radio', href: '/reports', needs: ['candidate', 'member', 'lead'], main: true },
    { key: 'stationBoard', icon: 'map-pin', href: '/teams', needs: ['lead'], main: true },
  ],
  reach: [
    ALERT,
    { key: 'voters', icon: 'list', href: '/voters', needs: ['candidate', 'canvasser'] },
    { key: 'mySurveys', icon: 'pie-chart', href: '/surveys/mine', needs: POLLSTERS, main: true },
    { key: 'myProfile', icon: 'award', href: '/profiles/me', needs: POLLSTERS },
  ],
  takePart: [
    { key: 'complaints', icon: 'flag', href: '/complaints' },
    { key: 'surveys', icon: 'clipboard', href: '/surveys' },
    { key: 'gigs', icon: 'briefcase', href: '/gigs' },
  ],
  learn: [
    { key: 'vote', icon: 'book-open', href: '/vote' },
    { key: 'dates', icon: 'calendar', href: '/vote/dates' },
    { key: 'day', icon: 'sun', href: '/vote/day' },
    { key: 'map', icon: 'map', href: '/map' },
    { key: 'profiles', icon: 'user', href: '/profiles' },
    { key: 'news', icon: 'rss', href: '/news' },
  ],
};

const ACTIONS = [
  {
    key: 'emergency',
    icon: 'alert-triangle',
    href: '/reports/new?type=emergency',
    needs: ['member'],
    tone: 'danger',
  },
  { key: 'complaint', icon: 'flag', href: '/complaints/new' },
  { key: 'report', icon: 'radio', href: '/reports/new', needs: ['member'] },
  ALERT,
  { key: 'newSurvey', icon: 'pie-chart', href: '/surveys/new', needs: POLLSTERS },
  { key: 'answer', icon: 'clipboard', href: '/surveys' },
];

/** A person's roles, and the parts that they play in teams. */
function useRoles() {
  const { user } = useSession();
  const teams = useMyTeams().data?.items ?? [];
  const parts = teams.flatMap(({ role, readsInbox, usesVoterLists }) => [
    role !== 'owner' && 'member',
    role !== 'member' && 'lead',
    role !== 'owner' && readsInbox && 'aide',
    role !== 'owner' && usesVoterLists && 'canvasser',
  ]);
  return [...(user?.roles ?? []), ...parts];
}

const openTo = (roles, entries) =>
  entries.filter(({ needs }) => !needs || needs.some((role) => roles.includes(role)));

/** Someone with one team has no list to choose from, and its owner gives tasks rather than gets them. */
const shortcutsInto = ({ id, role }) => ({
  team: `/teams/${id}`,
  stationBoard: `/polling/${id}`,
  ...(role === 'owner' && { tasks: `/teams/${id}/tasks` }),
});

export function useModules() {
  const roles = useRoles();
  const teams = useMyTeams().data?.items ?? [];
  const shortcuts = teams.length === 1 ? shortcutsInto(teams[0]) : {};
  const direct = (entry) => ({ ...entry, href: shortcuts[entry.key] ?? entry.href });
  return Object.entries(GROUPS)
    .map(([key, entries]) => ({ key, entries: openTo(roles, entries).map(direct) }))
    .filter(({ entries }) => entries.length > 0);
}

export const useActions = () => openTo(useRoles(), ACTIONS);

export function describeAccount({ roles, constituencyName }, t) {
  const shown = roles.length > 1 ? roles.filter((role) => role !== 'citizen') : roles;
  return [...shown.map((role) => t(`common:roles.${role}`)), constituencyName].filter(Boolean).join(' · ');
}
