import { useTranslation } from 'react-i18next';
import { Card, MenuGroup, PagedList, Row, Section, Stat, StatRow, Text } from '@/components';
import { Warnings } from '@/features/imports/warnings';
import { formatNumber } from '@/lib/format';

function Summary({ preview: { imported, alreadyInTeam, rejectedRows, warnings } }) {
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
      </StatRow>
      <Warnings warnings={warnings} />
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

function RejectedRow({ row, name, problems }) {
  const { t } = useTranslation('teams');
  return (
    <Card className="gap-1">
      <Text variant="label">{[t('import.row', { row }), name].filter(Boolean).join(' · ')}</Text>
      <Text tone="danger">{problems.join('\n')}</Text>
    </Card>
  );
}

export function SheetPreview({ preview }) {
  return (
    <PagedList
      query={{ data: { items: preview.rejectedRows } }}
      gap={6}
      header={<Summary preview={preview} />}
      footer={<Shape preview={preview} />}
      renderItem={({ item }) => <RejectedRow {...item} />}
    />
  );
}
