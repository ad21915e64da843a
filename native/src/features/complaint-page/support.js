import { isClosed, PETITION_THRESHOLD } from '@election-platform/contract/complaint-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Hero, ProgressBar, Text } from '@/components';
import { formatDay, formatNumber } from '@/lib/format';
import { useSession } from '@/lib/session';
import { useConfirmHref } from '@/lib/sign-in-gate';
import { useShare } from './use-share';

function supportLine(t, { status, promotedAt }, count) {
  if (promotedAt) return t('support.promoted', { day: formatDay(promotedAt) });
  if (status !== 'open') return t('support.closedEarly');
  const missing = PETITION_THRESHOLD - count;
  return missing > 0 ? t('support.missing', { count: missing }) : t('support.completes');
}

function SupportFigures({ complaint }) {
  const { t } = useTranslation('complaints');
  return (
    <View className="mt-3 flex-row flex-wrap gap-3 border-t border-white/20 pt-3">
      {['residentCount', 'confirmedCount', 'newAccountCount'].map((figure) => (
        <View key={figure} accessible className="min-w-[76px] flex-1">
          <Text variant="heading" tone="onBrand">
            {formatNumber(complaint[figure] ?? 0)}
          </Text>
          <Text variant="caption" tone="onBrand">
            {t(`supports:figures.${figure}`)}
          </Text>
        </View>
      ))}
    </View>
  );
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
      strip={t(complaint.confirmsSupport || !count ? 'support.nobodyYet' : 'supports:noConfirming')}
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
      {complaint.supportCount > 0 && <SupportFigures complaint={complaint} />}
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

export function SupportButton({ viewer, support, onItsWay, waitsForSignal }) {
  const { t } = useTranslation('complaints');
  const confirmHref = useConfirmHref();
  const suspended = useSession(({ user }) => user?.suspended);
  if (viewer.supportWaits) {
    return (
      <>
        <Button icon="shield" label={t('supports:waiting.action')} href={confirmHref} />
        <Text role="status" variant="caption" tone="muted" className="text-center">
          {t('supports:waiting.text')}
        </Text>
      </>
    );
  }
  if (viewer.supported || onItsWay) {
    const waits = waitsForSignal && !viewer.supported;
    const reason = t(waits ? 'support.waiting' : 'support.blocked.already_supported');
    return <Button disabled icon={waits ? 'clock' : 'check'} label={t('support.done')} reason={reason} />;
  }
  const blocker = viewer.supportBlocker ?? (suspended ? 'account_suspended' : null);
  return (
    <Button
      icon="thumbs-up"
      variant={viewer.isRepresentative ? 'secondary' : 'primary'}
      label={t('support.action')}
      disabled={Boolean(blocker)}
      reason={blocker && t(`support.blocked.${blocker}`)}
      onPress={support}
    />
  );
}
