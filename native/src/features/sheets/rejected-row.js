import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/components';

export function RejectedRow({ row, name, problems, children }) {
  const { t } = useTranslation('tables');
  return (
    <Card className="gap-1">
      <Text variant="label">{[t('row', { row }), name].filter(Boolean).join(' · ')}</Text>
      {children ?? <Text tone="danger">{problems.join('\n')}</Text>}
    </Card>
  );
}
