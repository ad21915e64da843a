import { correctionLine, isIndependent } from '@election-platform/contract/ballot-rules';
import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, Section, Text, Timeline } from '@/components';
import { formatDay, formatPercent } from '@/lib/format';
import { formatChange } from './figures';

export function PreviousRace({ race: { previous, turnout, results } }) {
  const { t } = useTranslation('elections');
  if (!previous) return null;
  const winners = previous.winners.map(({ name, party }) => (party ? `${name} (${party})` : name)).join(', ');
  const [now, then] = [results.filter(({ isWinner }) => isWinner), previous.winners];
  const comparable = [now, then].every(({ length }) => length === 1) && previous.held != null;
  const sideOf = ([{ name, party }]) => (isIndependent(party) ? name : party);
  return (
    <MenuGroup title={t('previous.title')}>
      <Row
        icon="rotate-ccw"
        label={previous.title}
        hint={
          winners ? t('previous.wonBy', { day: formatDay(previous.date), winners }) : formatDay(previous.date)
        }
        href={`/constituencies/${previous.constituencyId}`}
      />
      {comparable && (
        <Row
          icon="repeat"
          label={t(previous.held ? 'previous.hold' : 'previous.gain', {
            party: sideOf(now),
            from: sideOf(then),
          })}
        />
      )}
      {turnout !== null && previous.turnout !== null && (
        <Row
          icon="users"
          label={t('previous.turnout', { before: formatPercent(previous.turnout) })}
          value={formatChange(turnout - previous.turnout)}
        />
      )}
    </MenuGroup>
  );
}

export function Corrections({ corrections }) {
  const { t } = useTranslation('elections');
  if (corrections.length === 0) return null;
  const lineOf = (change, index) => (
    <Text key={index} tone="muted">
      {correctionLine(t, change)}
    </Text>
  );
  const items = corrections.map(({ id, reason, createdAt, changes }) => ({
    key: id,
    icon: 'edit-3',
    tone: 'attention',
    title: t('corrections.on', { day: formatDay(createdAt) }),
    text: reason || null,
    content: changes.map(lineOf),
  }));
  return (
    <Section title={t('corrections.title')}>
      <Timeline items={items} />
    </Section>
  );
}
