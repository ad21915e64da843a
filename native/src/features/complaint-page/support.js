import { isClosed, PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Hero, ProgressBar } from '@/components';
import { formatDay, formatNumber, formatPercent } from '@/lib/format';
import { useShare } from './use-share';

function supportLine(t, { status, promotedAt }, count) {
  if (promotedAt) return t('support.promoted', { day: formatDay(promotedAt) });
  if (status !== 'open') return t('support.closedEarly');
  const missing = PETITION_THRESHOLD - count;
  return missing > 0 ? t('support.missing', { count: missing }) : t('support.completes');
}

function residentsOf(t, { supportCount, residentCount, constituencyName }) {
  if (!supportCount) return t('support.nobodyYet');
  return t('support.residents', {
    count: residentCount,
    number: formatNumber(residentCount),
    share: formatPercent(residentCount / supportCount, 0),
    name: constituencyName,
  });
}

/** `count` includes the reader's own support while it is on its way. */
export function SupportSummary({ complaint, count }) {
  const { t } = useTranslation('complaints');
  const share = useShare(complaint);
  const { isAuthor, supported } = complaint.viewer;
  const invites = (isAuthor || supported) && !isClosed(complaint) && !complaint.hiddenReason;
  return (
    <Hero
      title={t('support.count', { count, number: formatNumber(count) })}
      text={supportLine(t, complaint, count)}
      strip={residentsOf(t, complaint)}
    >
      {complaint.status === 'open' && (
        <View className="pt-2">
          <ProgressBar
            value={count / PETITION_THRESHOLD}
            onBrand
            label={t('support.progress', { goal: PETITION_THRESHOLD })}
          />
        </View>
      )}
      {invites && (
        <Button
          small
          variant="accent"
          icon="share-2"
          className="mt-3 max-w-full self-start"
          label={t('share.invite')}
          onPress={share}
        />
      )}
    </Hero>
  );
}

export function SupportButton({ viewer, support, unconfirmed, waitsForSignal }) {
  const { t } = useTranslation('complaints');
  if (viewer.supported || unconfirmed) {
    const waits = waitsForSignal && !viewer.supported;
    const reason = t(waits ? 'support.waiting' : 'support.blocked.already_supported');
    return <Button disabled icon={waits ? 'clock' : 'check'} label={t('support.done')} reason={reason} />;
  }
  return (
    <Button
      icon="thumbs-up"
      variant={viewer.isRepresentative ? 'secondary' : 'primary'}
      label={t('support.action')}
      disabled={Boolean(viewer.supportBlocker)}
      reason={viewer.supportBlocker && t(`support.blocked.${viewer.supportBlocker}`)}
      onPress={support}
    />
  );
}
