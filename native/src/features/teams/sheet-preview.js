import { useTranslation } from 'react-i18next';
import { MenuGroup, PagedList, Row, Section, Stat, StatRow, Text } from '@/components';
import { RejectedRow } from '@/features/sheets/rejected-row';
import { formatNumber } from '@/lib/format';

function Summary({ preview: { imported, alreadyInTeam, rejectedRows }, questions }) {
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

export function SheetPreview({ preview, questions }) {
  return (
    <PagedList
      query={{ data: { items: preview.rejectedRows } }}
      gap={6}
      header={<Summary preview={preview} questions={questions} />}
      footer={<Shape preview={preview} />}
      renderItem={({ item }) => <RejectedRow {...item} />}
    />
  );
}
