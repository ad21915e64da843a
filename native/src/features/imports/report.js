import { useTranslation } from 'react-i18next';
import { Button, Section, Table, Text } from '@/components';
import { formatNumber } from '@/lib/format';
import { saveFile } from '@/lib/files';

const MOST_SHOWN = 20;

export function RejectedRows({ report: { rejectedRows, rejectedCount } }) {
  const { t } = useTranslation('imports', { keyPrefix: 'check' });
  if (!rejectedCount) return null;

  function download() {
    const content = rejectedRows
      .map(({ row, problems }) => `${t('row', { row })}: ${problems.join(' ')}`)
      .join('\r\n');
    return saveFile({ name: 'rejected-rows.txt', type: 'text/plain', content });
  }

  const title = t('rejected', { count: rejectedCount, number: formatNumber(rejectedCount) });
  const columns = [
    { key: 'row', title: t('rowNumber'), render: ({ row }) => String(row) },
    {
      key: 'problems',
      title: t('problem'),
      flex: 3.5,
      render: ({ problems }) => <Text tone="danger">{problems.join('\n')}</Text>,
    },
  ];
  return (
    <Section title={title}>
      <Table label={title} columns={columns} rows={rejectedRows.slice(0, MOST_SHOWN)} />
      {rejectedCount > MOST_SHOWN && (
        <Button
          variant="secondary"
          icon="download"
          label={t('download', { number: formatNumber(rejectedRows.length) })}
          onPress={download}
        />
      )}
    </Section>
  );
}
