import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { useUpdateNeeded } from '@/lib/api';
import { openWebPage } from '@/lib/share';

export function UpdateBanner() {
  const { t } = useTranslation('general');
  const { needed, url } = useUpdateNeeded();
  if (!needed) return null;
  const onWeb = Platform.OS === 'web';
  return (
    <View role="alert" className="flex-row items-center gap-3 bg-attention-fill px-4 py-2">
      <Icon name="download" size={18} tone="attention" />
      <Text variant="caption" tone="attention" className="flex-1">
        {onWeb ? t('update.web') : t('update.phone')}
      </Text>
      {onWeb && <Button small label={t('update.reload')} onPress={() => window.location.reload()} />}
      {!onWeb && url && <Button small label={t('update.open')} onPress={() => openWebPage(url)} />}
    </View>
  );
}
