import { isClosed } from '@election-platform/contract/complaint-rules';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, Empty, QueryState, Row, Screen } from '@/components';
import { RepresentativeActions } from '@/features/inbox/representative-actions';
import { ModerationNotice } from '@/features/moderation/moderation-notice';
import { PendingPhotos } from '@/features/outbox/pending-photos';
import { useCall } from '@/lib/query';
import { useSession } from '@/lib/session';
import { useLiveSubject } from '@/lib/socket';
import { Recipients } from '@/features/complaints/recipients';
import { useUnsentComplaints } from '@/features/complaints/use-unsent';
import { AuthorTools } from './author-tools';
import { DuplicateMark, Duplicates } from './duplicates';
import { FixVote } from './fix-vote';
import { HeaderActions } from './header-actions';
import { History } from './history';
import { Place } from './place';
import { Printing } from './printing';
import { Reopening } from './reopening';
import { Story } from './story';
import { SupportButton, SupportSummary } from './support';
import { SupportChart } from './support-chart';
import { SupporterTools } from './supporter-tools';
import { TakeBack } from './take-back';
import { Testimonies } from './testimonies';
import { UnsentComplaint } from './unsent-complaint';
import { useSupportJourney } from './use-support-journey';

function Stances({ complaint: { recipients, constituencyId } }) {
  const { t } = useTranslation('complaints');
  return (
    <Recipients title={t('detail.stances')} recipients={recipients}>
      <Row icon="bar-chart-2" label={t('publicRecords:compare')} href={`/records/${constituencyId}`} />
    </Recipients>
  );
}

function ComplaintPage({ complaint, onRefresh }) {
  const { t } = useTranslation('complaints');
  const supporting = useSupportJourney(complaint);
  const confirmed = useSession(({ user }) => user?.confirmed);
  const { id, hiddenReason, viewer } = complaint;
  const { isAuthor, isRepresentative, supported } = viewer;
  const aboutToCount = supporting.onItsWay && !supported && Boolean(confirmed || !complaint.confirmsSupport);
  // A representative comes to answer, and a closed complaint is there to be read.
  const pinsSupport = !isRepresentative && !isClosed(complaint);
  const supportButton = <SupportButton viewer={viewer} {...supporting} />;
  return (
    <Screen
      title={t(complaint.promotedAt ? 'detail.petition' : 'detail.complaint')}
      subtitle={complaint.constituencyName}
      actions={<HeaderActions complaint={complaint} />}
      footer={pinsSupport && supportButton}
      onRefresh={onRefresh}
    >
      {hiddenReason && !isAuthor ? (
        <Callout
          tone="danger"
          title={t('hidden.title')}
          text={t('hidden.reason', { reason: hiddenReason })}
        />
      ) : null}
      {(isAuthor || isRepresentative || viewer.hasTestimony) && <ModerationNotice pageId={id} />}
      <Story complaint={complaint} />
      <PendingPhotos recordId={id} />
      <FixVote complaint={complaint} />
      <Reopening complaint={complaint} />
      <SupportSummary complaint={complaint} count={complaint.supportCount + Number(aboutToCount)} />
      <DuplicateMark complaint={complaint} />
      <RepresentativeActions complaint={complaint} />
      {(supported || viewer.supportWaits) && <SupporterTools complaint={complaint} />}
      <Stances complaint={complaint} />
      <History complaint={complaint} />
      <Testimonies complaintId={id} />
      {!pinsSupport && supportButton}
      {isAuthor && <AuthorTools complaint={complaint} />}
      <Duplicates duplicates={complaint.duplicates} />
      <Place complaint={complaint} />
      <SupportChart complaint={complaint} />
      {!hiddenReason && <Printing complaintId={id} />}
      {isAuthor && <TakeBack complaint={complaint} />}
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
