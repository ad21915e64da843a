import { useTranslation } from 'react-i18next';
import { MenuGroup, Row, Section, Text, Timeline } from '@/components';
import { formatDay, formatNumber, formatPercent } from '@/lib/format';
import { formatChange } from './figures';

export function PreviousRace({ race: { previous, turnout, results } }) {
  const { t } = useTranslation('elections');
  if (!previous) return null;
  const winners = previous.winners.map(({ name, party }) => (party ? `${name} (${party})` : name)).join(', ');
  const [now, then] = [results.filter(({ isWinner }) => isWinner), previous.winners];
  const comparable = [now, then].every((list) => list.length === 1 && list[0].partyId);
  const held = comparable && now[0].partyId === then[0].partyId;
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
          label={t(held ? 'previous.hold' : 'previous.gain', { party: now[0].party, from: then[0].party })}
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
  const shown = (value) =>
    typeof value === 'number' ? formatNumber(value) : t(`corrections.value.${value}`);
  const lineOf = ({ name, field, before, after }, index) => (
    <Text key={index} tone="muted">
      {t('corrections.change', {
        what: t(`corrections.field.${field}`, { name }),
        before: shown(before),
        after: shown(after),
      })}
    </Text>
  );
  const items = corrections.map(({ id, reason, createdAt, changes }) => ({
    key: id,
    icon: 'edit-3',
    tone: 'attention',
    title: t('corrections.on', { day: formatDay(createdAt) }),
    text: reason,
    content: changes.map(lineOf),
  }));
  return (
    <Section title={t('corrections.title')}>
      <Timeline items={items} />
    </Section>
  );
}
