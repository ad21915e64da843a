import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Empty } from '@/components';
import { openWebPage } from '@/lib/share';

/** Stands for a page that cannot be shown inside the app. */
export function OutsidePage({ url }) {
  const { t } = useTranslation('news');
  return (
    <View className="p-4">
      <Empty
        icon="external-link"
        title={new URL(url).host}
        action={{ label: t('openOutside'), onPress: () => openWebPage(url) }}
      />
    </View>
  );
}
