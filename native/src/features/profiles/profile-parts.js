import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, MenuGroup, Row, StatusBadge, Text } from '@/components';
import { formatDay, formatNumber, formatPercent } from '@/lib/format';

export const NOTHING = '–';
const RECORD = ['received', 'answered', 'resolved', 'medianDaysToAnswer'];

export function ProfileHeading({ profile }) {
  const { t } = useTranslation('profiles');
  return (
    <View className="flex-row items-center gap-4 py-2">
      <Avatar name={profile.name} url={profile.photoUrl} size={64} />
      <View className="flex-1 items-start gap-1">
        <Text variant="title" level={2} className="max-w-full">
          {profile.name}
        </Text>
        <Text tone="muted" className="max-w-full">
          {[profile.orgName, profile.partyName].filter(Boolean).join(' · ') || t('noParty')}
        </Text>
        {profile.verified && <StatusBadge icon="check" tone="positive" label={t('verified')} />}
      </View>
    </View>
  );
}

/** `[label, figure]` pairs, the same for everyone. */
export function useRecordLines() {
  const { t } = useTranslation('profiles');
  return (record) =>
    RECORD.map((key) => [
      t(`record.${key}`),
      record?.[key] == null ? NOTHING : formatNumber(Math.round(record[key] * 10) / 10),
    ]);
}

export function Experience({ entries }) {
  const { t } = useTranslation('profiles');
  return (
    <MenuGroup title={t('experience')}>
      {entries.map((entry, index) => (
        <Row key={index} label={entry.role} value={t(entry.to ? 'years' : 'since', entry)} />
      ))}
    </MenuGroup>
  );
}

export function Contests({ contests }) {
  const { t } = useTranslation('profiles');
  const figures = ({ votes, share }) =>
    share !== null && t('votes', { count: votes, number: formatNumber(votes), share: formatPercent(share) });
  return (
    <MenuGroup title={t('contests')}>
      {contests.map((contest) => (
        <Row
          key={contest.constituencyId}
          href={`/constituencies/${contest.constituencyId}`}
          label={`${contest.electionTitle} · ${contest.constituencyName}`}
          hint={[
            formatDay(contest.date),
            contest.partyName,
            figures(contest),
            contest.provisional && t('results:stage.provisional'),
            contest.cancelled && t('elections:schedule.cancelled'),
          ]
            .filter(Boolean)
            .join(' · ')}
          right={contest.isWinner ? <StatusBadge tone="positive" label={t('elected')} /> : undefined}
        />
      ))}
    </MenuGroup>
  );
}
