import { useTranslation } from 'react-i18next';
import { Callout, Card, MenuGroup, PagedList, Row, Section, Stat, StatRow, Text } from '@/components';
import { RejectedRow } from '@/features/sheets/rejected-row';
import { formatNumber } from '@/lib/format';

function Summary({ preview: { imported, alreadyInTeam, rejectedRows, changes, posted }, questions }) {
  const { t } = useTranslation('teams');
  return (
    <>
      <StatRow>
        <Stat value={imported} label={t('import.ready')} tone="positive" />
        <Stat
          value={rejectedRows.length}
          label={t('import.rejected')}
          tone={rejectedRows.length ? 'danger' : 'ink'}
        />
        {alreadyInTeam > 0 && <Stat value={alreadyInTeam} label={t('import.already')} />}
        {changes.length > 0 && <Stat value={changes.length} label={t('import.changed')} tone="attention" />}
        {posted > 0 && <Stat value={posted} label={t('import.posted')} />}
      </StatRow>
      {questions}
      {rejectedRows.length > 0 && (
        <Section title={t('import.problems')}>
          <Text tone="muted" className="px-1">
            {t('import.problemsHint')}
          </Text>
        </Section>
      )}
    </>
  );
}

function Shape({ preview: { levels, sample } }) {
  const { t } = useTranslation('teams');
  const aboutOf = ({ contact, areaName, leadName }) =>
    [contact, areaName, leadName ? t('tree.under', { name: leadName }) : t('import.top')]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <MenuGroup title={t('import.levels')}>
        {levels.map(({ level, count }) => (
          <Row key={level} label={t('import.level', { level })} value={formatNumber(count)} />
        ))}
      </MenuGroup>
      <MenuGroup title={t('import.sample')}>
        {sample.map((person) => (
          <Row key={person.row} label={person.name} hint={aboutOf(person)} />
        ))}
      </MenuGroup>
    </>
  );
}

function Change({ name, moves, leadName, areaName, isFirst }) {
  const { t } = useTranslation('teams');
  const move = leadName ? t('import.movesUnder', { name: leadName }) : t('import.movesToTop');
  const hint = [moves && move, areaName && t('import.newArea', { name: areaName })]
    .filter(Boolean)
    .join('\n');
  const card = (
    <Card padded={false}>
      <Row label={name} hint={hint} />
    </Card>
  );
  return isFirst ? <Section title={t('import.changes')}>{card}</Section> : card;
}

/** What went wrong in an import that its preview did not foresee. */
export function SheetLeftovers({ preview, outcome }) {
  const { t } = useTranslation('teams');
  const skipped = outcome.alreadyInTeam - preview.alreadyInTeam;
  const foreseen = new Set([...preview.warnings, ...preview.rejectedRows.map(({ row }) => row)]);
  return (
    <>
      <MenuGroup>
        {skipped > 0 && <Row label={t('import.already')} value={formatNumber(skipped)} />}
      </MenuGroup>
      {outcome.warnings.map(
        (text) => foreseen.has(text) || <Callout key={text} tone="attention" text={text} />,
      )}
      {outcome.rejectedRows.map((row) => foreseen.has(row.row) || <RejectedRow key={row.row} {...row} />)}
    </>
  );
}

export function SheetPreview({ preview, questions }) {
  return (
    <PagedList
      query={{ data: { items: [...preview.rejectedRows, ...preview.changes] } }}
      gap={6}
      header={<Summary preview={preview} questions={questions} />}
      footer={<Shape preview={preview} />}
      renderItem={({ item }) =>
        item.problems ? <RejectedRow {...item} /> : <Change {...item} isFirst={item === preview.changes[0]} />
      }
    />
  );
}
