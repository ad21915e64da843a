import { searchGuide } from '@election-platform/contract/guide-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, FeedRow, MenuGroup, QueryState, Row, SearchField } from '@/components';
import { PlainPageRow } from '@/features/elections/source-row';
import { useCall } from '@/lib/query';
import { TOPIC_GROUPS, TOPIC_ICONS } from './topics';
import { useVoterElection, VoterScreen } from './voter-screen';

const linkTo = (topic, election) => `/vote/${topic}?electionId=${election.id}`;

function Matches({ guide: { election, parts }, q }) {
  const { t } = useTranslation('guides');
  const matches = searchGuide(parts, q, (topic) => t(`topic.${topic}`));
  if (matches.length === 0)
    return <Empty icon="search" title={t('guide.noMatch')} text={t('guide.noMatchText')} />;
  return matches.map(({ topic, excerpt }) => (
    <FeedRow
      key={topic}
      icon={TOPIC_ICONS[topic]}
      title={t(`topic.${topic}`)}
      detail={excerpt}
      href={linkTo(topic, election)}
    />
  ));
}

function Outline({ guide: { election, parts } }) {
  const { t } = useTranslation('guides');
  const rowOf = (topic) => {
    const published = parts.some((part) => part.topic === topic);
    const state = published
      ? { hint: t(`question.${topic}`), href: linkTo(topic, election) }
      : { hint: t('notPublished'), tone: 'muted' };
    return <Row key={topic} icon={TOPIC_ICONS[topic]} label={t(`topic.${topic}`)} {...state} />;
  };
  return (
    <>
      {Object.entries(TOPIC_GROUPS).map(([group, topics]) => (
        <MenuGroup key={group} title={t(`group.${group}`)}>
          {topics.map(rowOf)}
        </MenuGroup>
      ))}
      <MenuGroup title={t('guide.next')}>
        <Row icon="calendar" label={t('dates.title')} href={`/vote/dates?electionId=${election.id}`} />
        <Row icon="sun" label={t('day.title')} href={`/vote/day?electionId=${election.id}`} />
        <PlainPageRow path={`/elections/${election.id}`} />
      </MenuGroup>
    </>
  );
}

function Guide({ electionId }) {
  const { t } = useTranslation('guides');
  const [q, setQ] = useState('');
  return (
    <>
      <SearchField label={t('guide.search')} onSearch={setQ} />
      <QueryState query={useCall('getGuide', { electionId })}>
        {(guide) => (q ? <Matches guide={guide} q={q} /> : <Outline guide={guide} />)}
      </QueryState>
    </>
  );
}

export function GuideScreen() {
  const { t } = useTranslation('guides');
  const { query } = useVoterElection();
  return (
    <VoterScreen title={t('guide.title')} query={query}>
      {({ election }) => <Guide electionId={election.id} />}
    </VoterScreen>
  );
}
