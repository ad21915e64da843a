import { vacancyBlocker } from '@election-platform/contract/gigs';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Callout,
  Card,
  FormError,
  MenuGroup,
  PagedList,
  QueryState,
  Row,
  Screen,
  Section,
  Stat,
  StatRow,
  Text,
  useConfirm,
} from '@/components';
import { ContentMenu } from '@/features/moderation/content-menu';
import { ModerationNotice } from '@/features/moderation/moderation-notice';
import { errorMessage } from '@/lib/api';
import { formatMoney } from '@/lib/format';
import { useAction, useCall, usePagedCall } from '@/lib/query';
import { useUserId } from '@/lib/session';
import { ApplicantCard } from './applicant-card';
import { ContactRows } from './contact-rows';
import { GigBadge } from './gig-badge';

function Summary({ gig, reportsLabel }) {
  const { t } = useTranslation('gigs');
  return (
    <>
      <Card>
        <View className="flex-row gap-2">
          <GigBadge status={gig.status} />
          <GigBadge status={gig.myApplication} />
        </View>
        <Text variant="strong" selectable>
          {gig.task}
        </Text>
        <Text tone="muted">{t('byline', { area: gig.area, name: gig.posterName })}</Text>
      </Card>
      <StatRow>
        <Stat value={formatMoney(gig.fee, gig.currency)} label={t('fee')} />
        <Stat
          value={t('slotCount', { taken: gig.acceptedCount, slots: gig.slots })}
          label={t('slotsTaken')}
        />
      </StatRow>
      <Callout text={t('payment')} />
      {reportsLabel && (
        <MenuGroup>
          <Row icon="radio" label={reportsLabel} href={`/reports?gigId=${gig.id}`} />
        </MenuGroup>
      )}
    </>
  );
}

function PosterBody({ gig }) {
  const { t } = useTranslation('gigs');
  const applications = usePagedCall('listGigApplications', { gigId: gig.id });
  return (
    <PagedList
      query={applications}
      extraData={gig}
      keyExtractor={({ userId }) => userId}
      header={
        <>
          <ModerationNotice pageId={gig.id} />
          <Summary gig={gig} reportsLabel={t('deliveredWork')} />
          <Section title={t('applicants.title')} />
        </>
      }
      renderItem={({ item }) => <ApplicantCard gig={gig} application={item} />}
      empty={{ compact: true, title: t('applicants.empty'), text: t('applicants.next') }}
    />
  );
}

function WorkerBody({ gig }) {
  const { t } = useTranslation('gigs');
  return (
    <>
      <Summary gig={gig} reportsLabel={gig.myApplication === 'accepted' && t('yourReports')} />
      {gig.posterContact && <ContactRows title={t('contactPoster')} contact={gig.posterContact} />}
    </>
  );
}

/** A button that asks first, then makes its call. */
function AskingButton({ gig, call, words, ...props }) {
  const { t } = useTranslation('gigs');
  const confirm = useConfirm();
  const action = useAction(call);

  async function ask() {
    const question = { title: t(`${words}.title`), text: t(`${words}.text`), action: t(`${words}.confirm`) };
    if (await confirm(question)) action.mutate({ gigId: gig.id });
  }

  return (
    <>
      <FormError message={action.error && errorMessage(action.error)} />
      <Button label={t(`${words}.action`)} busy={action.isPending} onPress={ask} {...props} />
    </>
  );
}

function WorkerAction({ gig }) {
  const { t } = useTranslation('gigs');
  if (gig.myApplication === 'accepted')
    return <Button label={t('deliver')} icon="send" href={`/reports/new?gigId=${gig.id}`} />;
  return (
    <AskingButton
      gig={gig}
      call="applyForGig"
      words="applying"
      disabled={Boolean(gig.myApplication || vacancyBlocker(gig))}
      reason={t(gig.myApplication ? `answered.${gig.myApplication}` : `noVacancy.${gig.status}`)}
    />
  );
}

export function GigScreen() {
  const { t } = useTranslation('gigs');
  const { gigId } = useLocalSearchParams();
  const query = useCall('getGig', { gigId });
  const gig = query.data;
  const userId = useUserId();

  if (gig && gig.posterId === userId) {
    const close = <AskingButton gig={gig} call="closeGig" words="closing" variant="secondary" />;
    return (
      <Screen title={t('one')} scroll={false} footer={gig.status !== 'closed' && close}>
        <PosterBody gig={gig} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('one')}
      access="user"
      onRefresh={query.refetch}
      actions={gig && <ContentMenu kind="gig" id={gig.id} />}
      footer={gig && <WorkerAction gig={gig} />}
    >
      <QueryState query={query}>{() => <WorkerBody gig={gig} />}</QueryState>
    </Screen>
  );
}
