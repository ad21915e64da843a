import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Empty, QueryState, Screen } from '@/components';
import { useCall } from '@/lib/query';
import { PartEditor } from './part-editor';

export function PartScreen() {
  const { t } = useTranslation('guides');
  const { electionId, topic } = useLocalSearchParams();
  const query = useCall('getGuideEditor', { electionId }, { persist: false, staleTime: 0 });
  const part = query.data?.parts.find((other) => other.topic === topic);
  if (part) return <PartEditor key={topic} election={query.data.election} part={part} />;
  return (
    <Screen access={['admin']} title={t('editor.title')}>
      <QueryState query={query}>{() => <Empty title={t('common:notFound.heading')} />}</QueryState>
    </Screen>
  );
}
