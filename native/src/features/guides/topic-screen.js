import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Empty, MenuGroup, QueryState, Row } from '@/components';
import { Translated } from '@/components/translation-notice';
import { useElectionDay } from '@/features/elections/use-election-day';
import { useCall } from '@/lib/query';
import { PartText } from './part-text';
import { TOPIC_GROUPS, TOPIC_ICONS } from './topics';
import { VoterScreen } from './voter-screen';

function Topic({ guide: { election, parts }, topic }) {
  const { t } = useTranslation('guides');
  const partFor = (wanted) => parts.find((part) => part.topic === wanted);
  const part = partFor(topic);
  const group = Object.values(TOPIC_GROUPS).find((topics) => topics.includes(topic)) ?? [];
  const related = [...new Set([...group, 'glossary'])].filter((other) => other !== topic && partFor(other));
  return (
    <>
      {part ? (
        <Translated record={part}>{(shown) => <PartText part={shown} />}</Translated>
      ) : (
        <Empty icon="clock" title={t('notPublished')} text={t('notPublishedText')} />
      )}
      <MenuGroup title={t('guide.related')}>
        {related.map((other) => (
          <Row
            key={other}
            icon={TOPIC_ICONS[other]}
            label={t(`topic.${other}`)}
            href={`/vote/${other}?electionId=${election.id}`}
          />
        ))}
        <Row icon="book-open" label={t('guide.whole')} href={`/vote?electionId=${election.id}`} />
      </MenuGroup>
    </>
  );
}

export function TopicScreen() {
  const { t } = useTranslation('guides');
  const { topic, electionId: chosenId } = useLocalSearchParams();
  const next = useElectionDay(undefined, { enabled: !chosenId });
  const electionId = chosenId ?? next.data?.election?.id;
  const guide = useCall('getGuide', { electionId }, { enabled: Boolean(electionId) });
  // With the election known, the saved guide alone must open this screen offline.
  const query = chosenId
    ? { ...guide, data: guide.data && { election: guide.data.election, upcoming: [] } }
    : next;
  return (
    <VoterScreen title={t([`topic.${topic}`, 'guide.title'])} query={query}>
      {() => <QueryState query={guide}>{(data) => <Topic guide={data} topic={topic} />}</QueryState>}
    </VoterScreen>
  );
}
