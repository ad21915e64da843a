import { stationsLine } from '@election-platform/contract/live-rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, ProgressBar, StatusBadge, Tappable, Text } from '@/components';
import { FollowButton } from '@/features/elections/follow-race';
import { formatNumber, formatPercent } from '@/lib/format';

const ALIGNED = { fontVariant: ['tabular-nums'] };

function Runner({ result: { name, party, colour, votes, share, isWinner } }) {
  const { t } = useTranslation('elections');
  return (
    <View className="gap-1.5">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="label" className="shrink">
              {name}
            </Text>
            {isWinner && <Icon name="check-circle" size={14} tone="positive" />}
          </View>
          <Text variant="caption" tone="muted">
            {[party ?? t('noParty'), isWinner && t('race.elected')].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {share !== null && (
          <View className="items-end">
            <Text variant="label" style={ALIGNED}>
              {formatPercent(share)}
            </Text>
            <Text variant="caption" tone="muted" style={ALIGNED}>
              {formatNumber(votes)}
            </Text>
          </View>
        )}
      </View>
      {share !== null && <ProgressBar value={share} color={colour} />}
    </View>
  );
}

function StageBadge({ race: { declared, stage } }) {
  const { t } = useTranslation('liveResults');
  if (declared) return <StatusBadge tone="positive" label={t('race.declared')} />;
  if (stage === 'provisional') return <StatusBadge tone="attention" label={t('race.provisional')} />;
  return <StatusBadge label={t(stage ? 'race.undeclared' : 'none')} />;
}

function leadOf(t, { margin, seats, declared }) {
  if (margin === null) return null;
  if (seats > 1) return t('race.lastSeat', { margin });
  return margin ? t(declared ? 'race.wonBy' : 'race.lead', { count: margin }) : t('race.level');
}

export function RaceCard({ race }) {
  const { t } = useTranslation('liveResults');
  const { id, name, declared, totalVotes, top } = race;
  const lead = leadOf(t, race);
  const counted = !declared && stationsLine(t, race.stationsCounted, race.stationCount);
  return (
    <Card padded={false} className="grow">
      <Tappable href={`/constituencies/${id}`} className="grow gap-3 p-4">
        <View className="flex-row items-start gap-2">
          <Text variant="strong" className="flex-1">
            {name}
          </Text>
          <StageBadge race={race} />
        </View>
        {(declared || totalVotes > 0) && top.map((result) => <Runner key={result.id} result={result} />)}
      </Tappable>
      {Boolean(lead || !declared) && (
        <View className="min-h-11 flex-row items-center gap-2 border-t border-line py-1 pe-1 ps-4">
          <View className="flex-1">
            {lead ? <Text variant="caption">{lead}</Text> : null}
            {counted ? (
              <Text variant="caption" tone="muted">
                {counted}
              </Text>
            ) : null}
          </View>
          {!declared && <FollowButton race={race} />}
        </View>
      )}
    </Card>
  );
}
