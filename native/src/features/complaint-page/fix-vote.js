import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ChipGroup, ProgressBar, Text, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatDay, formatNumber } from '@/lib/format';
import { useAction } from '@/lib/query';

function deciderOf({ viewer, hideName, authorName }) {
  if (viewer.isAuthor) return 'youDecide';
  return hideName || authorName ? 'authorDecides' : 'supportersDecide';
}

function AuthorAnswer({ answers, busy, onAnswer }) {
  const { t } = useTranslation('complaints');
  const confirm = useConfirm();
  async function ask({ value, icon }) {
    const name = value ? 'agree' : 'dispute';
    const question = {
      title: t(`fix.${name}.title`),
      text: t(`fix.${name}.text`),
      action: t(`fix.${name}.action`),
      icon,
    };
    if (await confirm(question)) onAnswer(value);
  }
  return (
    <View className="mt-1 flex-row flex-wrap gap-2">
      {answers.map((answer) => (
        <Button
          key={answer.icon}
          small
          variant="secondary"
          className="grow"
          icon={answer.icon}
          label={answer.label}
          disabled={busy}
          onPress={() => ask(answer)}
        />
      ))}
    </View>
  );
}

/** Asks whether it is fixed, after a resolution or a candidate's claim. */
export function FixVote({ complaint }) {
  const { t } = useTranslation('complaints');
  const { id, status, claim, supportCount, fixVotes, viewer } = complaint;
  const vote = useAction('voteOnFix', { onError: showFailure });
  if (!claim && (status !== 'resolved' || !supportCount)) return null;
  const { fixed, notFixed } = fixVotes;
  const votes = fixed + notFixed;
  const answer = (isFixed) => vote.mutate({ complaintId: id, isFixed });
  const answers = [
    { value: true, label: t('fix.yes'), icon: 'check' },
    { value: false, label: t('fix.no'), icon: 'x' },
  ];
  return (
    <Card className={claim ? 'border border-accent' : ''}>
      <Text variant="heading" level={2}>
        {claim ? t('fix.claimed', claim) : t('fix.title')}
      </Text>
      {claim && <Text>{t(`fix.${deciderOf(complaint)}`, { day: formatDay(claim.closesAt) })}</Text>}
      {votes > 0 && <ProgressBar value={fixed / votes} label={t('fix.share')} />}
      <Text tone="muted">
        {votes
          ? t('fix.tally', { fixed: formatNumber(fixed), notFixed: formatNumber(notFixed) })
          : t('fix.none')}
      </Text>
      {viewer.canVoteOnFix && viewer.isAuthor && (
        <AuthorAnswer answers={answers} busy={vote.isPending} onAnswer={answer} />
      )}
      {viewer.canVoteOnFix && !viewer.isAuthor && (
        <ChipGroup
          label={t('fix.title')}
          options={answers}
          value={vote.isPending ? vote.variables.isFixed : viewer.fixVote}
          onChange={answer}
        />
      )}
    </Card>
  );
}
