import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '@/components';
import { useShell } from '@/lib/query';
import { useUnsentReports } from './use-unsent-reports';

function Banner({ reportId, title, text }) {
  return (
    <View role="alert">
      <Tappable
        href={`/reports/${reportId}`}
        className="min-h-14 flex-row items-center gap-3 bg-destructive px-4 py-2"
      >
        <Icon name="alert-triangle" size={22} tone="onBrand" />
        <View className="flex-1">
          <Text variant="label" tone="onBrand" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="onBrand" numberOfLines={1}>
            {text}
          </Text>
        </View>
        <Icon name="chevron-right" tone="onBrand" />
      </Tappable>
    </View>
  );
}

/** The newest emergency that nobody has taken, and any of the user's own that has not left the device. */
export function EmergencyBanner() {
  const { t } = useTranslation('reports');
  const pathname = usePathname();
  const { data } = useShell('emergencies');
  const isElsewhere = ({ id }) => pathname !== `/reports/${id}`;
  const unsent = useUnsentReports({ type: 'emergency' }).find(isElsewhere);
  const waiting = data?.items.filter(isElsewhere) ?? [];
  const [newest] = waiting;
  const count = newest && data.count - (data.items.length - waiting.length);

  return (
    <>
      {unsent && <Banner reportId={unsent.id} title={t('banner.unsent')} text={t('banner.unsentText')} />}
      {newest && (
        <Banner
          reportId={newest.id}
          title={t('banner.waiting', { count, name: newest.senderName ?? t('formerUser') })}
          text={newest.text}
        />
      )}
    </>
  );
}
