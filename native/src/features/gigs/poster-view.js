import { LIMITS } from '@election-platform/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ChoiceRow,
  MenuGroup,
  PagedList,
  Row,
  Screen,
  Section,
  useConfirm,
} from '@/components';
import { toggled } from '@/components/chips';
import { showFailure } from '@/components/show-failure';
import { ModerationNotice } from '@/features/moderation/moderation-notice';
import { OfferSeats } from '@/features/teams/seat-offers';
import { useAction, usePagedCall } from '@/lib/query';
import { ApplicantCard } from './applicant-card';
import { AskingButton } from './asking-button';
import { GigSummary } from './gig-summary';

function AcceptChosen({ gig, chosen, first, onChange }) {
  const { t } = useTranslation('gigs');
  const confirm = useConfirm();
  const accept = useAction('acceptGigApplications', {
    onSuccess: () => onChange(null),
    onError: showFailure,
  });
  const label = t('bulk.accept', { count: chosen.length });

  async function ask() {
    if (await confirm({ title: label, text: t('bulk.text'), action: t('accept') }))
      accept.mutate({ gigId: gig.id, userIds: chosen });
  }

  if (!chosen.length)
    return (
      <Button
        variant="secondary"
        label={t('bulk.first', { count: first.length })}
        onPress={() => onChange(first)}
      />
    );
  return (
    <Button
      label={label}
      disabled={chosen.length > gig.slots - gig.acceptedCount}
      reason={t('errors.too_few_slots')}
      busy={accept.isPending}
      onPress={ask}
    />
  );
}

export function PosterView({ gig }) {
  const { t } = useTranslation('gigs');
  const applications = usePagedCall('listGigApplications', { gigId: gig.id, limit: LIMITS.pageItems });
  const [ticked, setTicked] = useState(null);
  const waiting = (applications.items ?? []).filter(({ status }) => status === 'applied');
  const waitingIds = waiting.map(({ userId }) => userId);
  const room = gig.status === 'open' ? Math.min(gig.slots - gig.acceptedCount, LIMITS.pageItems) : 0;
  const first = waitingIds.slice(0, room);
  const chosen = first.length > 1 && ticked?.filter((userId) => waitingIds.includes(userId));

  const choosing = {
    label: t(chosen ? 'common:cancel' : 'bulk.choose'),
    onPress: () => setTicked(chosen ? null : []),
  };
  const header = (
    <>
      <ModerationNotice pageId={gig.id} />
      <GigSummary gig={gig} reportsLabel={t('deliveredWork')} />
      <MenuGroup>
        {gig.editable && (
          <Row
            icon="edit-3"
            label={t('edit.title')}
            hint={t('edit.hint')}
            href={`/gigs/new?gigId=${gig.id}`}
          />
        )}
      </MenuGroup>
      <OfferSeats gig={gig} />
      <Section title={t('applicants.title')} action={first.length > 1 ? choosing : undefined} />
    </>
  );
  const choiceOf = ({ userId, name, note }) => (
    <Card padded={false}>
      <ChoiceRow
        role="checkbox"
        label={name}
        hint={note}
        checked={chosen.includes(userId)}
        onPress={() => setTicked(toggled(chosen, userId))}
      />
    </Card>
  );
  const close = gig.status !== 'closed' && (
    <AskingButton gig={gig} call="closeGig" words="closing" variant="secondary" />
  );
  return (
    <Screen
      title={t('one')}
      scroll={false}
      footer={chosen ? <AcceptChosen gig={gig} chosen={chosen} first={first} onChange={setTicked} /> : close}
    >
      <PagedList
        query={applications}
        items={chosen ? waiting : undefined}
        extraData={ticked ?? gig}
        keyExtractor={({ userId }) => userId}
        header={header}
        renderItem={({ item }) => (chosen ? choiceOf(item) : <ApplicantCard gig={gig} application={item} />)}
        empty={{ compact: true, title: t('applicants.empty'), text: t('applicants.next') }}
      />
    </Screen>
  );
}
