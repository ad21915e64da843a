import { CASE_STATUSES } from '@election-platform/contract/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, PagedList, Screen, Segmented, Text } from '@/components';
import { formatAge } from '@/lib/format';
import { usePagedCall } from '@/lib/query';
import { CaseCard } from './case-card';
import { ReasonButton } from './reason-button';

function SuspensionCard({ item }) {
  const { t } = useTranslation('moderation');
  return (
    <Card role="article">
      <Text variant="strong">{item.name ?? t('queue.unnamedAccount')}</Text>
      <Text variant="caption" tone="muted">
        {[formatAge(item.createdAt), t('queue.voided', { count: item.voidedSupports })].join(' · ')}
      </Text>
      <Text>{item.reason}</Text>
      <ReasonButton name="lift" icon="user-check" call="liftSuspension" input={{ suspensionId: item.id }} />
    </Card>
  );
}

function Queue({ tab }) {
  const { t } = useTranslation('moderation');
  const [call, input, Item] =
    tab === 'suspended'
      ? ['listSuspensions', {}, SuspensionCard]
      : ['listModerationCases', { status: tab }, CaseCard];
  return (
    <PagedList
      query={usePagedCall(call, input, { persist: false })}
      empty={{ icon: 'shield', title: t(`queue.empty.${tab}`) }}
      renderItem={({ item }) => <Item key={item.id} item={item} />}
    />
  );
}

export function QueueScreen() {
  const { t } = useTranslation('moderation');
  const [tab, setTab] = useState('open');
  const tabs = [...CASE_STATUSES, 'suspended'].map((value) => ({ value, label: t(`queue.tabs.${value}`) }));
  return (
    <Screen
      title={t('queue.title')}
      access={['admin']}
      scroll={false}
      actions={<IconButton icon="book" label={t('audit.title')} href="/admin/audit" />}
      pinned={<Segmented label={t('queue.title')} options={tabs} value={tab} onChange={setTab} />}
    >
      <Queue key={tab} tab={tab} />
    </Screen>
  );
}
