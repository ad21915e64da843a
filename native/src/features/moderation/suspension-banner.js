import { useTranslation } from 'react-i18next';
import { Icon, Tappable, Text } from '@/components';
import { useSession } from '@/lib/session';

export function SuspensionBanner() {
  const { t } = useTranslation('moderation');
  if (!useSession(({ user }) => user?.suspended)) return null;
  return (
    <Tappable href="/moderation" className="min-h-11 flex-row items-center gap-2 bg-danger-fill px-4 py-2">
      <Icon name="slash" size={14} tone="danger" />
      <Text variant="caption" tone="danger" className="flex-1">
        {t('notices.banner')}
      </Text>
      <Icon name="chevron-right" size={14} tone="danger" />
    </Tappable>
  );
}
