import { useTranslation } from 'react-i18next';
import { MenuGroup, QueryState, Section, StatusBadge, Text, Timeline } from '@/components';
import { TranslationNotice } from '@/components/translation-notice';
import { countdownText, useNow } from '@/features/elections/countdown';
import { ElectionHero } from '@/features/elections/election-hero';
import { PlainPageRow, SourceRow } from '@/features/elections/source-row';
import { useCall } from '@/lib/query';
import { CalendarRow } from './calendar-row';
import { ReminderToggle } from './reminder-toggle';
import { reminders } from './reminders';
import { useVoterElection, VoterScreen } from './voter-screen';
import { whenOf } from './when';

function Dates({ dates }) {
  const { t } = useTranslation('guides');
  const now = useNow();
  const { election, items } = dates;
  const next = items.find(({ endsAt }) => Date.parse(endsAt) >= now);

  function entryOf(item) {
    const passed = Date.parse(item.endsAt) < now;
    const countdown = passed
      ? t('elections:countdown.passed')
      : countdownText({ ...item, timeZone: election.timeZone }, now);
    const ahead = item === next ? 'attention' : 'positive';
    const tone = passed || election.schedule !== 'scheduled' ? 'neutral' : ahead;
    return {
      key: item.id,
      icon: (passed && 'check') || (item.title ? 'calendar' : 'flag'),
      tone,
      title: item.title ?? t('dates.electionDay'),
      meta: whenOf(item, election),
      text: item.note,
      content: (
        <>
          <TranslationNotice small of={item} />
          {election.schedule === 'scheduled' && <StatusBadge tone={tone} label={countdown} />}
        </>
      ),
    };
  }

  const calendar = (key, icon, withReminders) => (
    <CalendarRow
      icon={icon}
      label={t(`dates.${key}`)}
      hint={t(`dates.${key}Hint`)}
      election={election}
      reminders={withReminders}
    />
  );
  return (
    <>
      <Timeline items={items.map(entryOf)} />
      <Text variant="caption" tone="muted" className="px-1">
        {items.length === 1
          ? t('dates.onlyDay')
          : t('dates.zone', { zone: election.timeZone.replaceAll('_', ' ') })}
      </Text>
      <Section title={t('dates.remember')}>
        {reminders && <ReminderToggle dates={dates} now={now} />}
        <MenuGroup>
          {calendar('calendar', 'calendar', false)}
          {!reminders && next && calendar('calendarReminders', 'bell', true)}
        </MenuGroup>
      </Section>
      <MenuGroup>
        <SourceRow of={election} />
        <PlainPageRow path={`/elections/${election.id}/dates`} />
      </MenuGroup>
    </>
  );
}

export function DatesScreen() {
  const { t } = useTranslation('guides');
  const { query } = useVoterElection();
  const electionId = query.data?.election?.id;
  const dates = useCall('getKeyDates', { electionId }, { enabled: Boolean(electionId) });
  return (
    <VoterScreen title={t('dates.title')} query={query}>
      {({ election }) => (
        <>
          {election.status === 'upcoming' && <ElectionHero election={election} />}
          <QueryState query={dates}>{(data) => <Dates dates={data} />}</QueryState>
        </>
      )}
    </VoterScreen>
  );
}
