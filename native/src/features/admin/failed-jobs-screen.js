import { useTranslation } from 'react-i18next';
import { Button, Card, PagedList, Screen, StatusBadge, Text, toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatDateTime, formatNumber } from '@/lib/format';
import { useAction, usePagedCall } from '@/lib/query';
import { ADMIN } from './frames';

const REFRESH_MS = 5000;

function FailedJobs({ name, count, error, failedAt }) {
  const { t } = useTranslation('admin');
  const retry = useAction('retryFailedJobs', {
    onSuccess: () => toast(t('jobs.retrying')),
    onError: showFailure,
  });
  return (
    <Card role="article">
      <Text variant="strong">{t(`jobs.names.${name}`, { defaultValue: name })}</Text>
      <StatusBadge tone="danger" label={t('jobs.count', { count, number: formatNumber(count) })} />
      <Text tone="muted">{error ?? t('jobs.interrupted')}</Text>
      <Text variant="caption" tone="muted">
        {t('jobs.lastTried', { time: formatDateTime(failedAt) })}
      </Text>
      <Button
        small
        variant="secondary"
        className="self-start"
        icon="refresh-cw"
        label={t('jobs.retry')}
        busy={retry.isPending}
        onPress={() => retry.mutate({ name })}
      />
    </Card>
  );
}

function FailedJobsList() {
  const { t } = useTranslation('admin');
  const jobs = usePagedCall('listFailedJobs', {}, { persist: false, refetchInterval: REFRESH_MS });
  return (
    <PagedList
      query={jobs}
      keyExtractor={({ name }) => name}
      header={jobs.items.length > 0 && <Text tone="muted">{t('jobs.about')}</Text>}
      empty={{ icon: 'check-circle', title: t('jobs.empty'), text: t('jobs.emptyText') }}
      renderItem={({ item }) => <FailedJobs {...item} />}
    />
  );
}

export function FailedJobsScreen() {
  const { t } = useTranslation('admin');
  return (
    <Screen title={t('hub.jobs')} access={ADMIN} scroll={false}>
      <FailedJobsList />
    </Screen>
  );
}
