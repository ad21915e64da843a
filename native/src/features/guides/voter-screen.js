import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceRow, Empty, MenuGroup, QueryState, Screen, Sheet } from '@/components';
import { OfficialNotice } from '@/features/elections/official-notice';
import { ScheduleNotice } from '@/features/elections/schedule-notice';
import { useElectionDay } from '@/features/elections/use-election-day';
import { formatDay } from '@/lib/format';

/** The `electionId` in the address, if any, and the `query` for it or else for this voter's next election. */
export function useVoterElection() {
  const { electionId } = useLocalSearchParams();
  return { electionId, query: useElectionDay(electionId) };
}

function ElectionSwitch({ election, upcoming }) {
  const { t } = useTranslation('guides');
  const [open, setOpen] = useState(false);
  if (!upcoming.some(({ id }) => id !== election.id)) return null;

  function choose(electionId) {
    setOpen(false);
    router.setParams({ electionId });
  }

  return (
    <>
      <Button
        small
        variant="quiet"
        label={t('switch.short')}
        aria-label={t('switch.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('switch.title')}>
        <MenuGroup>
          {upcoming.map(({ id, title, date }) => (
            <ChoiceRow
              key={id}
              label={title}
              hint={formatDay(date)}
              checked={id === election.id}
              onPress={() => choose(id)}
            />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}

/** The frame of the screens about one voter's election. `query` reads `getElectionDay`; the child is a function of its reply. */
export function VoterScreen({ query, children, ...screen }) {
  const { t } = useTranslation('guides');
  const { election, constituency } = query.data ?? {};
  const none = (
    <Empty
      icon="calendar"
      title={t('none.title')}
      text={t('none.text')}
      action={{ label: t('none.action'), href: '/elections' }}
    />
  );
  return (
    <Screen
      subtitle={election?.title}
      actions={election && <ElectionSwitch {...query.data} />}
      onRefresh={query.refetch}
      {...screen}
    >
      <OfficialNotice electionId={election?.id} />
      {election && <ScheduleNotice election={election} constituency={constituency} />}
      <QueryState query={query}>{(day) => (election ? children(day) : none)}</QueryState>
    </Screen>
  );
}
