import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, FormError, goBack, ProgressBar, Screen, Section, Table, Text } from '@/components';
import { FileColumns } from '@/components/file-columns';
import { Warnings } from '@/features/imports/warnings';
import { errorMessage } from '@/lib/api';
import { pickDocuments } from '@/lib/files';
import { formatNumber } from '@/lib/format';
import { useAction } from '@/lib/query';

const COLUMNS = { name: 'user', serialNo: 'hash', constituencyCode: 'map-pin' };
const EXAMPLE = [Object.keys(COLUMNS).join(), 'Ada Example,001,CODE'];

function Instructions() {
  const { t } = useTranslation('voters');
  const columns = Object.entries(COLUMNS).map(([label, icon]) => ({
    icon,
    label,
    hint: t(`import.column.${label}`),
  }));
  return (
    <>
      <FileColumns intro={t('import.intro')} columns={columns} example={EXAMPLE} fileName="voters.csv" />
      <Callout text={t('import.private')} />
    </>
  );
}

function Outcome({ imported, rejected, rejectedRows, warnings }) {
  const { t } = useTranslation('voters');
  const columns = [
    { key: 'row', title: t('import.row') },
    { key: 'problems', title: t('import.problems'), flex: 5, render: ({ problems }) => problems.join('\n') },
  ];
  return (
    <>
      <Callout
        tone={imported ? 'positive' : 'attention'}
        title={t('import.imported', { count: imported, number: formatNumber(imported) })}
      />
      <Warnings warnings={warnings} />
      {rejected > 0 && (
        <Section title={t('import.rejected', { count: rejected, number: formatNumber(rejected) })}>
          <Text tone="muted">
            {t(rejected > rejectedRows.length ? 'import.firstRows' : 'import.mend', {
              number: formatNumber(rejectedRows.length),
            })}
          </Text>
          <Table
            label={t('import.problems')}
            columns={columns}
            rows={rejectedRows}
            rowKey={({ row }) => row}
          />
        </Section>
      )}
    </>
  );
}

export function VoterImportScreen() {
  const { t } = useTranslation('voters');
  const { ownerId } = useLocalSearchParams();
  const [sent, setSent] = useState(0);
  const { mutate, data, error, isPending } = useAction('importVoters', { onProgress: setSent });
  const outcome = error?.code === 'voter_rows_rejected' ? error.body : data;

  async function choose() {
    const [file] = await pickDocuments();
    if (file) mutate({ ownerId, file });
  }

  const footer = (
    <>
      <FormError message={error && !outcome ? errorMessage(error) : null} />
      {isPending && <ProgressBar value={sent} label={t('import.sending')} />}
      <Button
        icon="file"
        variant={outcome ? 'secondary' : 'primary'}
        label={t(outcome ? 'import.another' : 'import.choose')}
        busy={isPending}
        onPress={choose}
      />
      {outcome && <Button label={t('import.seeList')} onPress={() => goBack()} />}
    </>
  );
  return (
    <Screen title={t('import.title')} access="user" footer={footer}>
      {outcome ? <Outcome {...outcome} /> : <Instructions />}
    </Screen>
  );
}
