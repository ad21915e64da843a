import { electionStatus } from '@election-platform/contract/election-rules';
import { useTranslation } from 'react-i18next';
import { Hero, Text } from '@/components';
import { formatDay } from '@/lib/format';
import { countdownText, useNow } from './countdown';

/** Where an election stands, in a few words. */
export function useStatusLine(election, hasResults) {
  const { t } = useTranslation('elections');
  const now = useNow();
  if (election.schedule !== 'scheduled') return t(`schedule.${election.schedule}`);
  if (election.isCounting || election.summary?.provisionalCount) return t('standing.counting');
  if (hasResults) return t('standing.results');
  return electionStatus(election, now) === 'past' ? t('standing.awaited') : countdownText(election, now);
}

/** Opens the election, unless it is `plain`. Takes the hero's other props too. */
export function ElectionHero({ election, hasResults = election.hasResults, plain, ...props }) {
  const { t } = useTranslation('elections');
  const isOriginal = ['missing', 'outdated'].includes(election.translation);
  return (
    <>
      <Hero
        overline={t(`levelLong.${election.level}`)}
        title={election.title}
        text={formatDay(election.date, { long: true })}
        strip={useStatusLine(election, hasResults)}
        {...(!plain && { href: `/elections/${election.id}`, stripAction: t('open') })}
        {...props}
      />
      {plain && isOriginal && (
        <Text variant="caption" tone="muted" className="px-1">
          {t('translations:originalTitle')}
        </Text>
      )}
    </>
  );
}
