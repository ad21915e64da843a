import { vacancyBlocker } from '@election-platform/contract/gigs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Text, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatAge } from '@/lib/format';
import { useAction } from '@/lib/query';
import { ContactRows } from './contact-rows';
import { GigBadge } from './gig-badge';

function Answers({ gig, application: { gigId, userId, name } }) {
  const { t } = useTranslation('gigs');
  const confirm = useConfirm();
  const accept = useAction('acceptGigApplication', { onError: showFailure });
  const decline = useAction('declineGigApplication', { onError: showFailure });

  async function askToAccept() {
    const question = {
      title: t('accepting.title', { name }),
      text: t('accepting.text'),
      action: t('accept'),
    };
    if (await confirm(question)) accept.mutate({ gigId, userId });
  }

  async function askToDecline() {
    const question = {
      title: t('declining.title', { name }),
      text: t('declining.text'),
      action: t('decline'),
    };
    if (await confirm({ ...question, danger: true })) decline.mutate({ gigId, userId });
  }

  return (
    <View className="flex-row gap-2 px-4 pb-4">
      <Button
        small
        className="flex-1"
        variant="secondary"
        label={t('decline')}
        aria-label={t('declineNamed', { name })}
        busy={decline.isPending}
        onPress={askToDecline}
      />
      <Button
        small
        className="flex-1"
        label={t('accept')}
        aria-label={t('acceptNamed', { name })}
        disabled={Boolean(vacancyBlocker(gig))}
        reason={t(`noVacancy.${gig.status}`)}
        busy={accept.isPending}
        onPress={askToAccept}
      />
    </View>
  );
}

function Release({ application: { gigId, userId, name } }) {
  const { t } = useTranslation('gigs');
  const confirm = useConfirm();
  const release = useAction('releaseGigWorker', { onError: showFailure });

  async function ask() {
    const question = {
      title: t('releasing.title', { name }),
      text: t('releasing.text'),
      action: t('release'),
    };
    if (await confirm({ ...question, danger: true })) release.mutate({ gigId, userId });
  }

  return (
    <View className="px-4 pb-4">
      <Button
        small
        variant="secondary"
        label={t('release')}
        aria-label={t('releaseNamed', { name })}
        busy={release.isPending}
        onPress={ask}
      />
    </View>
  );
}

export function ApplicantCard({ gig, application }) {
  return (
    <Card padded={false}>
      <View className="flex-row items-center gap-3 p-4">
        <Avatar name={application.name} size={40} />
        <View className="flex-1">
          <Text variant="strong">{application.name}</Text>
          <Text variant="caption" tone="muted">
            {formatAge(application.createdAt)}
          </Text>
        </View>
        <GigBadge status={application.status} />
      </View>
      {application.note ? (
        <Text selectable className="px-4 pb-4">
          {application.note}
        </Text>
      ) : null}
      {application.contact && <ContactRows contact={application.contact} />}
      {application.status === 'accepted' && <Release key={application.userId} application={application} />}
      {application.status === 'applied' && (
        <Answers key={application.userId} gig={gig} application={application} />
      )}
    </Card>
  );
}
