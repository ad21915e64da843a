import { GIG_NOTE_LENGTH, hasApplied, vacancyBlocker } from '@election-platform/contract/gigs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryState, Screen, Sheet, SubmitButton, Text, TextField } from '@/components';
import { ContentMenu } from '@/features/moderation/content-menu';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { AskingButton } from './asking-button';
import { ContactRows } from './contact-rows';
import { GigSummary } from './gig-summary';

const Withdraw = ({ gig }) => (
  <AskingButton gig={gig} call="withdrawFromGig" words="withdrawing" variant="secondary" />
);

function Apply({ gig }) {
  const { t } = useTranslation('gigs');
  // The version of the terms that were on the screen when the sheet covered them.
  const [version, setVersion] = useState(null);
  const close = () => setVersion(null);
  const form = useCallForm('applyForGig', { defaultValues: { note: '' } });
  const apply = useAction('applyForGig', { onSuccess: close });
  const send = form.submit((input) => apply.mutateAsync({ ...input, gigId: gig.id, version }));
  return (
    <>
      <Button
        label={t('applying.action')}
        disabled={hasApplied(gig) || Boolean(vacancyBlocker(gig))}
        reason={t(hasApplied(gig) ? `answered.${gig.myApplication}` : `noVacancy.${gig.status}`)}
        onPress={() => setVersion(gig.version)}
      />
      <Sheet
        open={version !== null}
        onClose={close}
        title={t('applying.title')}
        footer={<SubmitButton form={form} label={t('applying.confirm')} onPress={send} />}
      >
        <Text>{t('applying.text')}</Text>
        <TextField
          control={form.control}
          name="note"
          label={t('applying.note')}
          multiline
          maxLength={GIG_NOTE_LENGTH}
        />
      </Sheet>
    </>
  );
}

function MainAction({ gig }) {
  const { t } = useTranslation('gigs');
  if (gig.myApplication === 'accepted')
    return <Button label={t('deliver')} icon="send" href={`/reports/new?gigId=${gig.id}`} />;
  if (gig.myApplication !== 'applied') return <Apply gig={gig} />;
  return (
    <>
      <Text variant="caption" tone="muted" className="text-center">
        {t(gig.status === 'filled' ? 'answered.waiting' : 'answered.applied')}
      </Text>
      <Withdraw gig={gig} />
    </>
  );
}

export function WorkerView({ query }) {
  const { t } = useTranslation('gigs');
  const gig = query.data;
  const isAccepted = gig?.myApplication === 'accepted';
  return (
    <Screen
      title={t('one')}
      access="user"
      onRefresh={query.refetch}
      actions={gig && <ContentMenu kind="gig" id={gig.id} />}
      footer={gig && <MainAction gig={gig} />}
    >
      <QueryState query={query}>
        {() => <GigSummary gig={gig} reportsLabel={isAccepted && t('yourReports')} />}
      </QueryState>
      {gig?.posterContact && <ContactRows title={t('contactPoster')} contact={gig.posterContact} />}
      {isAccepted && <Withdraw gig={gig} />}
    </Screen>
  );
}
