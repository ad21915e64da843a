import { useTranslation } from 'react-i18next';
import { Callout, ChipGroup, PagedList, Section, Stat, StatRow, Text } from '@/components';
import { RejectedRow } from '@/features/sheets/rejected-row';

function NameAnswer(props) {
  const { t } = useTranslation('voters');
  const options = ['respelling', 'another_person'].map((value) => ({
    value,
    label: t(`import.answer.${value}`),
  }));
  return <ChipGroup options={options} {...props} />;
}

/**
 * What an import did, or would do. With `answers`, which is `{ all, [row]: answer }`, the owner says what each new
 * name on a known entry means.
 */
export function ImportReport({ report, answers, onAnswer, heading, children }) {
  const { t } = useTranslation('voters');
  const { changes, rejected, rejectedRows, namesInDoubt } = report;
  const header = (
    <>
      {heading}
      <StatRow>
        <Stat value={changes.added} label={t('import.added')} tone="positive" />
        <Stat value={changes.updated} label={t('import.updated')} />
        <Stat value={changes.unchanged} label={t('import.unchanged')} />
      </StatRow>
      {children}
      {answers && namesInDoubt > 0 && (
        <Callout title={t('import.doubts', { count: namesInDoubt })} text={t('import.doubtsText')}>
          {namesInDoubt > 1 && (
            <>
              <Text variant="label">{t('import.answerAll')}</Text>
              <NameAnswer
                label={t('import.answerAll')}
                value={answers.all}
                onChange={(all) => onAnswer({ all })}
              />
            </>
          )}
        </Callout>
      )}
      {rejected > 0 && (
        <Section title={t('import.rejected', { count: rejected })}>
          <Text tone="muted" className="px-1">
            {t(rejected > rejectedRows.length ? 'import.firstRows' : 'import.mend', {
              number: rejectedRows.length,
            })}
          </Text>
        </Section>
      )}
    </>
  );
  const questionOf = ({ row, name, storedName }) => (
    <>
      <Text>{t('import.wasNamed', { name: storedName })}</Text>
      <NameAnswer
        label={name}
        value={answers[row] ?? answers.all}
        onChange={(answer) => onAnswer({ ...answers, [row]: answer })}
      />
    </>
  );
  return (
    <PagedList
      query={{ data: { items: rejectedRows } }}
      gap={6}
      header={header}
      extraData={answers}
      renderItem={({ item }) => (
        <RejectedRow {...item}>{answers && item.storedName ? questionOf(item) : null}</RejectedRow>
      )}
    />
  );
}
