import { useTranslation } from 'react-i18next';
import { Button, MenuGroup, Row, Section } from '@/components';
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

  return (
    <Section title={t('rejected', { count: rejectedCount, number: formatNumber(rejectedCount) })}>
      <MenuGroup>
        {rejectedRows.slice(0, MOST_SHOWN).map(({ row, problems }) => (
          <Row
            key={row}
            icon="alert-circle"
            tone="danger"
            label={t('row', { row })}
            hint={problems.join('\n')}
          />
        ))}
      </MenuGroup>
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
