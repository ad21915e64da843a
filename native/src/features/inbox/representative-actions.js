import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, MenuGroup, QueryState, Row, Section, Text } from '@/components';
import { PendingPhotos } from '@/features/outbox/pending-photos';
import { useMyTeams } from '@/features/teams/use-my-teams';
import { describeProblem } from '@/lib/api/errors';
import { useOutbox } from '@/lib/outbox';
import { useCall } from '@/lib/query';
import { ActionList } from './action-list';
import { ActionSheet } from './action-sheet';
import { queuedOn } from './actions';
import { Marks, useWaitingText } from './marks';
import { NoteCard, OfficeNotes } from './office-notes';

function Draft({ draft, item, onReview }) {
  const { t } = useTranslation('inbox');
  const blocker = item.blockers[draft.action];
  const title = [
    t('draft.title', { action: t(`actions.${draft.action}.label`) }),
    draft.memberName,
    draft.duplicateTitle,
  ];
  return (
    <NoteCard note={draft} title={title.filter(Boolean).join(' · ')}>
      {item.office.isCandidate && (
        <Button
          small
          label={t('draft.review')}
          disabled={Boolean(blocker)}
          reason={blocker && describeProblem(blocker)}
          onPress={onReview}
        />
      )}
    </NoteCard>
  );
}

function Panel({ item }) {
  const { t } = useTranslation('inbox');
  const [chosen, setChosen] = useState(null);
  const queued = useOutbox(queuedOn(item.id));
  const { office } = item;
  const next = item.blockers.resolve ? 'respond' : 'resolve';
  return (
    <Section title={office.isCandidate ? t('panel.title') : t('panel.aideTitle', { name: office.name })}>
      <View className="flex-row flex-wrap items-center gap-2 px-1">
        <Text tone="muted">{useWaitingText(item)}</Text>
        <Marks item={item} />
      </View>
      {item.workDone && item.blockers.resolve !== 'already_claimed' && !queued.length && (
        <Callout tone="positive" title={t('panel.workDone')} text={t(`panel.${next}Now`)}>
          <Button small label={t(`panel.${next}`)} onPress={() => setChosen({ action: next })} />
        </Callout>
      )}
      {queued.map(({ id, recordId }) => recordId && <PendingPhotos key={id} recordId={recordId} />)}
      {item.drafts
        .filter(({ id }) => !queued.some(({ input }) => input.draftId === id))
        .map((draft) => (
          <Draft
            key={draft.id}
            draft={draft}
            item={item}
            onReview={() => setChosen({ action: draft.action, draft })}
          />
        ))}
      <ActionList item={item} queued={queued} onChoose={(action) => setChosen({ action })} />
      <MenuGroup>
        {item.assignments.map(({ taskId, memberName, status }) => (
          <Row
            key={taskId}
            icon="tool"
            label={memberName ?? office.name}
            value={t(`tasks:status.${status}`)}
            href={office.isCandidate ? `/tasks/${taskId}` : undefined}
          />
        ))}
      </MenuGroup>
      <OfficeNotes item={item} />
      {chosen && <ActionSheet {...chosen} items={[item]} office={office} onClose={() => setChosen(null)} />}
    </Section>
  );
}

/** What a linked candidate or their aide can do with a complaint. Anyone else sees nothing. */
export function RepresentativeActions({ complaint }) {
  const { isRepresentative } = complaint.viewer;
  const isAide = useMyTeams().data?.items.some((team) => team.role !== 'owner' && team.readsInbox);
  const enabled = Boolean((isRepresentative || isAide) && !complaint.hiddenReason);
  const item = useCall('getInboxItem', { complaintId: complaint.id }, { enabled });
  // An aide's candidate may not stand in this constituency, which is no failure.
  if (!enabled || (!isRepresentative && !item.data)) return null;
  return <QueryState query={item}>{(data) => <Panel item={data} />}</QueryState>;
}
