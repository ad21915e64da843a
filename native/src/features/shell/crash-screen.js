import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Empty, Text } from '@/components';
import { reportCrash } from '@/lib/crash';
import { useThemeVariables } from '@/lib/theme';

export function CrashScreen({ error, retry }) {
  const { t } = useTranslation();
  useEffect(() => {
    hideAsync();
    reportCrash(error);
  }, [error]);
  // In a browser the usual cause is a screen that failed to download, which only a reload fetches again.
  const again = () => (Platform.OS === 'web' ? window.location.reload() : retry());
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page p-4" style={useThemeVariables()}>
      <View className="w-full max-w-[480px] gap-4">
        <Text variant="title" level={1} className="text-center">
          {t('appName')}
        </Text>
        <Empty
          icon="alert-circle"
          tone="danger"
          title={t('crash.title')}
          text={t('crash.text')}
          action={{ label: t('retry'), onPress: again }}
        />
      </View>
    </View>
  );
}
