import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components';
import { ReportRow } from './report-row';

export function UntakenEmergencies({ emergencies }) {
  const { t } = useTranslation('reports');
  if (!emergencies?.count) return null;
  return (
    <View className="gap-2">
      <Text variant="overline" tone="danger" level={2} className="px-1">
        {t('feed.untaken', { count: emergencies.count })}
      </Text>
      {emergencies.items.map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
    </View>
  );
}
