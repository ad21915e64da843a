import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, QueryState, Screen } from '@/components';
import { useCall } from '@/lib/query';
import { PartEditor } from './part-editor';

export function PartScreen() {
  const { t } = useTranslation('guides');
  const { electionId, topic } = useLocalSearchParams();
  const query = useCall('getGuideEditor', { electionId }, { persist: false, staleTime: 0 });
  // A form opened on an earlier reply would be refused as stale, after all the typing.
  const [isCurrent, setIsCurrent] = useState(false);
  if (!isCurrent && query.isFetchedAfterMount) setIsCurrent(true);
  const part = query.data?.parts.find((other) => other.topic === topic);
  if (part && isCurrent) return <PartEditor key={topic} election={query.data.election} part={part} />;
  return (
    <Screen access={['admin']} title={t('editor.title')}>
      <QueryState query={isCurrent ? query : { ...query, data: undefined }}>
        {() => <Empty title={t('common:notFound.heading')} />}
      </QueryState>
    </Screen>
  );
}
