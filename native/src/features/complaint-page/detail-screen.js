import { isClosed } from '@election-platform/contract/complaint-rules';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Empty, MenuGroup, QueryState, Row, Screen } from '@/components';
import { RepresentativeActions } from '@/features/inbox/representative-actions';
import { ModerationNotice } from '@/features/moderation/moderation-notice';
import { PendingPhotos } from '@/features/outbox/pending-photos';
import { formatNumber } from '@/lib/format';
import { useCall } from '@/lib/query';
import { useLiveSubject } from '@/lib/socket';
import { Recipients } from '@/features/complaints/recipients';
import { useSupport } from '@/features/complaints/use-support';
import { useUnsentComplaints } from '@/features/complaints/use-unsent';
import { AuthorTools } from './author-tools';
import { FixVote } from './fix-vote';
import { HeaderActions } from './header-actions';
import { History } from './history';
import { Place } from './place';
import { Reopening } from './reopening';
import { Story } from './story';
import { SupportButton, SupportSummary } from './support';
import { SupportChart } from './support-chart';
import { UnsentComplaint } from './unsent-complaint';

function Notices({ complaint: { hiddenReason, duplicateOfId } }) {
  const { t } = useTranslation('complaints');
  return (
    <>
      {hiddenReason ? (
        <Callout
          tone="danger"
          title={t('hidden.title')}
          text={t('hidden.reason', { reason: hiddenReason })}
        />
      ) : null}
      {duplicateOfId ? (
        <Callout title={t('duplicate.title')} text={t('duplicate.text')}>
          <Button
            small
            variant="secondary"
            className="self-start"
            label={t('duplicate.open')}
            href={`/complaints/${duplicateOfId}`}
          />
        </Callout>
      ) : null}
    </>
  );
}

function Duplicates({ duplicates }) {
  const { t } = useTranslation('complaints');
  return (
    <MenuGroup title={t('duplicate.others')}>
      {duplicates.map(({ id, title, supportCount: count }) => (
        <Row
          key={id}
          icon="copy"
          label={title}
          hint={t('support.count', { count, number: formatNumber(count) })}
          href={`/complaints/${id}`}
        />
      ))}
    </MenuGroup>
  );
}

function ComplaintPage({ complaint, onRefresh }) {
  const { t } = useTranslation('complaints');
  const supporting = useSupport(complaint);
  const { isAuthor, isRepresentative, supported } = complaint.viewer;
  const unconfirmed = supporting.unconfirmed && !supported;
  // A representative comes to answer, and a closed complaint is there to be read.
  const pinsSupport = !isRepresentative && !isClosed(complaint);
  const supportButton = <SupportButton viewer={complaint.viewer} {...supporting} />;
  return (
    <Screen
      title={t(complaint.promotedAt ? 'detail.petition' : 'detail.complaint')}
      subtitle={complaint.constituencyName}
      actions={<HeaderActions complaint={complaint} />}
      footer={pinsSupport && supportButton}
      onRefresh={onRefresh}
    >
      <Notices complaint={complaint} />
      {(isAuthor || isRepresentative) && <ModerationNotice pageId={complaint.id} kinds={['photo']} />}
      <Story complaint={complaint} />
      <PendingPhotos recordId={complaint.id} />
      <SupportSummary complaint={complaint} count={complaint.supportCount + Number(unconfirmed)} />
      <FixVote complaint={complaint} />
      <Reopening complaint={complaint} />
      <RepresentativeActions complaint={complaint} />
      <History complaint={complaint} />
      {!pinsSupport && supportButton}
      {isAuthor && <AuthorTools complaint={complaint} />}
      <Duplicates duplicates={complaint.duplicates} />
      <Place complaint={complaint} />
      <SupportChart complaint={complaint} />
      <Recipients linked title={t('detail.recipients')} recipients={complaint.recipients} />
    </Screen>
  );
}

export function DetailScreen() {
  const { t } = useTranslation('complaints');
  const { id } = useLocalSearchParams();
  const unsent = useUnsentComplaints().find((item) => item.id === id);
  const query = useCall('getComplaint', { complaintId: id }, { enabled: !unsent });
  useLiveSubject(query.data?.id);

  if (query.data) return <ComplaintPage key={id} complaint={query.data} onRefresh={query.refetch} />;
  if (unsent) return <UnsentComplaint item={unsent} />;
  return (
    <Screen title={t('detail.complaint')}>
      {query.error?.status === 404 ? (
        <Empty
          icon="flag"
          title={t('detail.gone')}
          text={t('detail.goneText')}
          action={{ label: t('detail.browse'), href: '/complaints' }}
        />
      ) : (
        <QueryState query={query} />
      )}
    </Screen>
  );
}
