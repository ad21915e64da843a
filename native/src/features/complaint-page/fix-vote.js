import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, ProgressBar, Text } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction } from '@/lib/query';
import { formatNumber } from '@/lib/format';

export function FixVote({ complaint: { id, status, supportCount, fixVotes, viewer } }) {
  const { t } = useTranslation('complaints');
  const vote = useAction('voteOnFix', { onError: showFailure });
  if (status !== 'resolved' || !supportCount) return null;
  const { fixed, notFixed } = fixVotes;
  const answers = fixed + notFixed;
  return (
    <Card>
      <Text variant="heading" level={2}>
        {t('fix.title')}
      </Text>
      {answers > 0 && <ProgressBar value={fixed / answers} label={t('fix.share')} />}
      <Text tone="muted">
        {answers
          ? t('fix.tally', { fixed: formatNumber(fixed), notFixed: formatNumber(notFixed) })
          : t('fix.none')}
      </Text>
      {viewer.canVoteOnFix && (
        <ChipGroup
          label={t('fix.title')}
          options={[
            { value: true, label: t('fix.yes'), icon: 'check' },
            { value: false, label: t('fix.no'), icon: 'x' },
          ]}
          value={vote.isPending ? vote.variables.isFixed : viewer.fixVote}
          onChange={(isFixed) => vote.mutate({ complaintId: id, isFixed })}
        />
      )}
    </Card>
  );
}
