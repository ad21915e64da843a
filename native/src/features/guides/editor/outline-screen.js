import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  MenuGroup,
  PagedList,
  ProgressBar,
  QueryState,
  Row,
  Screen,
  Sheet,
  Text,
  toast,
} from '@/components';
import { showFailure } from '@/components/show-failure';
import { TranslationsRow } from '@/features/admin/translations-row';
import { formatDay } from '@/lib/format';
import { useAction, useCall, usePagedCall } from '@/lib/query';
import { TOPIC_GROUPS, TOPIC_ICONS } from '../topics';
import { PartBadge, publishedOf } from './part-badge';

function CopySheet({ electionId, onClose }) {
  const { t } = useTranslation('guides');
  const query = usePagedCall('listElections');
  const copy = useAction('copyGuide', {
    onSuccess: ({ copied }) => toast(t('editor.copied', { count: copied })),
    onError: showFailure,
    onSettled: onClose,
  });
  const renderItem = ({ item }) => (
    <Card padded={false}>
      <Row
        label={item.title}
        hint={formatDay(item.date)}
        disabled={copy.isPending}
        onPress={() => copy.mutate({ electionId, fromElectionId: item.id })}
      />
    </Card>
  );
  return (
    <Sheet open scroll={false} onClose={onClose} title={t('editor.copy')}>
      <PagedList
        query={query}
        items={query.items.filter(({ id }) => id !== electionId)}
        renderItem={renderItem}
        empty={{ title: t('editor.noOthers') }}
      />
    </Sheet>
  );
}

function Outline({ election, parts }) {
  const { t } = useTranslation('guides');
  const [copying, setCopying] = useState(false);
  const count = parts.filter(publishedOf).length;
  const progress = t('editor.progress', { count, total: parts.length });
  const rowOf = (topic) => {
    const part = parts.find((other) => other.topic === topic);
    const checked = publishedOf(part)?.checkedOn;
    return (
      <Row
        key={topic}
        icon={TOPIC_ICONS[topic]}
        label={t(`topic.${topic}`)}
        hint={checked && t('checkedOn', { day: formatDay(checked) })}
        right={<PartBadge part={part} />}
        href={`/admin/guides/${election.id}/${topic}`}
      />
    );
  };
  return (
    <>
      <Card>
        <Text variant="strong">{progress}</Text>
        <ProgressBar value={count / parts.length} label={progress} />
        <Text tone="muted">{t('editor.intro')}</Text>
      </Card>
      <MenuGroup>
        <Row
          icon="copy"
          label={t('editor.copy')}
          hint={t('editor.copyHint')}
          onPress={() => setCopying(true)}
        />
        <TranslationsRow electionId={election.id} />
        <Row icon="eye" label={t('admin:seePublic')} href={`/vote?electionId=${election.id}`} />
      </MenuGroup>
      {Object.entries(TOPIC_GROUPS).map(([group, topics]) => (
        <MenuGroup key={group} title={t(`group.${group}`)}>
          {topics.map(rowOf)}
        </MenuGroup>
      ))}
      {copying && <CopySheet electionId={election.id} onClose={() => setCopying(false)} />}
    </>
  );
}

export function OutlineScreen() {
  const { t } = useTranslation('guides');
  const { electionId } = useLocalSearchParams();
  const query = useCall('getGuideEditor', { electionId }, { persist: false });
  return (
    <Screen access={['admin']} title={t('editor.title')} subtitle={query.data?.election.title}>
      <QueryState query={query}>{(guide) => <Outline {...guide} />}</QueryState>
    </Screen>
  );
}
