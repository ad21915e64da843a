import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty } from '@/components';
import { ElectionHero } from '@/features/elections/election-hero';
import { OfficialNotice } from '@/features/elections/official-notice';

// One hero keeps the four voting questions on the first screen of a small phone.
const SHOWN_AT_FIRST = 1;

export function UpcomingElections({ elections }) {
  const { t } = useTranslation('home');
  const [expanded, setExpanded] = useState(false);
  if (elections.length === 0)
    return (
      <Empty
        compact
        icon="calendar"
        title={t('elections.empty')}
        action={{ label: t('elections.past'), href: '/elections' }}
      />
    );
  const more = elections.length - SHOWN_AT_FIRST;
  return (
    <>
      <OfficialNotice quiet electionId={elections[0].id} />
      {(expanded ? elections : elections.slice(0, SHOWN_AT_FIRST)).map((election) => (
        <ElectionHero key={election.id} election={election} />
      ))}
      {more > 0 && (
        <Button
          small
          variant="quiet"
          icon={expanded ? 'chevron-up' : 'chevron-down'}
          label={expanded ? t('elections.fewer') : t('elections.more', { count: more })}
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          className="-my-2"
        />
      )}
    </>
  );
}
