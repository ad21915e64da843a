import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';

export function ComposeButtons({ teamId }) {
  const { t } = useTranslation('reports');
  const href = `/reports/new?teamId=${teamId}`;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        variant="danger"
        label={t('types.emergency.name')}
        href={`${href}&type=emergency`}
      />
      <Button className="grow" label={t('compose.title')} href={href} />
    </View>
  );
}
