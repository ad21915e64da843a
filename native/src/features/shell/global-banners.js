import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import { SuspensionBanner } from '@/features/moderation/suspension-banner';
import { EmergencyBanner } from '@/features/reports/emergency-banner';
import { useOnline } from '@/lib/connection';
import { UpdateBanner } from './update-banner';

export function GlobalBanners() {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      <EmergencyBanner />
      <SuspensionBanner />
      <UpdateBanner />
      {!online && (
        <View role="status" className="flex-row items-center gap-2 bg-attention-fill px-4 py-2">
          <Icon name="wifi-off" size={14} tone="attention" />
          <Text variant="caption" tone="attention" className="flex-1">
            {t('offline.banner')}
          </Text>
        </View>
      )}
    </>
  );
}
