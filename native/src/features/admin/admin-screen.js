import { useTranslation } from 'react-i18next';
import { Button, Callout, MenuGroup, QueryState, Row, Screen } from '@/components';
import { formatNumber } from '@/lib/format';
import { Checklist, electionSteps } from './checklist';
import { ADMIN, useFreshCall } from './frames';
import { GatewayNotices } from './gateway-notices';
import { UndecidedRaces } from './undecided-races';

const GROUPS = {
  review: [
    { key: 'role-requests', icon: 'user-check', waiting: 'roleRequests' },
    { key: 'moderation', icon: 'flag', waiting: 'openCases' },
    { key: 'support-bursts', icon: 'activity', waiting: 'openBursts' },
  ],
  official: [
    { key: 'elections', icon: 'calendar' },
    { key: 'imports', icon: 'upload' },
    { key: 'parties', icon: 'bookmark' },
    { key: 'profiles', icon: 'users' },
    { key: 'news', icon: 'rss' },
  ],
  service: [
    { key: 'operator', icon: 'home' },
    { key: 'users', icon: 'key' },
    { key: 'jobs', icon: 'activity', waiting: 'failedJobs' },
    { key: 'audit', icon: 'file-text' },
  ],
};

function setUpSteps({ operator, election, newsSources }) {
  const electionPath = `/admin/elections/${election?.id ?? 'new'}`;
  return [
    { key: 'operator', count: Number(Boolean(operator.name)), name: operator.name, href: '/admin/operator' },
    { key: 'election', count: Number(Boolean(election)), name: election?.title, href: electionPath },
    ...(election ? electionSteps(election) : []),
    { key: 'news', count: newsSources, href: '/admin/news' },
  ];
}

function FailedJobsWarning({ count }) {
  const { t } = useTranslation('admin');
  if (!count) return null;
  return (
    <Callout tone="danger" title={t('jobs.warning', { count, number: formatNumber(count) })}>
      <Button small variant="secondary" className="self-start" label={t('jobs.see')} href="/admin/jobs" />
    </Callout>
  );
}

export function AdminScreen() {
  const { t } = useTranslation('admin');
  const overview = useFreshCall('getAdminOverview');

  function checklist(data) {
    const steps = setUpSteps(data);
    return steps.every((step) => step.count) ? null : (
      <Checklist title={t('checklist.title')} steps={steps} />
    );
  }

  function rowFor({ key, icon, waiting }) {
    const count = overview.data?.[waiting];
    const value = count ? t('hub.waiting', { count }) : null;
    return <Row key={key} icon={icon} label={t(`hub.${key}`)} value={value} href={`/admin/${key}`} />;
  }

  return (
    <Screen title={t('hub.title')} access={ADMIN} onRefresh={overview.refetch}>
      <FailedJobsWarning count={overview.data?.failedJobs} />
      {overview.data?.gateways && <GatewayNotices gateways={overview.data.gateways} />}
      <UndecidedRaces races={overview.data?.undecided} />
      <QueryState query={overview}>{checklist}</QueryState>
      {Object.entries(GROUPS).map(([group, links]) => (
        <MenuGroup key={group} title={t(`hub.groups.${group}`)}>
          {links.map(rowFor)}
        </MenuGroup>
      ))}
    </Screen>
  );
}
