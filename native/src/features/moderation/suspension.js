import { useTranslation } from 'react-i18next';
import { Callout, Empty, Screen, Text } from '@/components';
import { formatDay } from '@/lib/format';
import { useCall } from '@/lib/query';

export const useNamelessSuspension = () =>
  useCall('listModerationNotices', { limit: 1 }).data?.namelessSuspension;

/** `name` is `suspended` or `nameless`. */
export function SuspensionCallout({ name, suspension }) {
  const { t } = useTranslation('moderation');
  if (!suspension) return null;
  return (
    <Callout
      tone="danger"
      title={t(`notices.${name}`, { day: formatDay(suspension.createdAt) })}
      text={t('reason', { reason: suspension.reason })}
    >
      <Text>{t(`notices.${name}Text`)}</Text>
    </Callout>
  );
}

export function NamelessSuspension() {
  return <SuspensionCallout name="nameless" suspension={useNamelessSuspension()} />;
}

/** Stands in for a composer, so that nobody writes what cannot be sent. */
export function SuspendedScreen({ title }) {
  const { t } = useTranslation('moderation');
  return (
    <Screen title={title}>
      <Empty
        icon="slash"
        title={t('notices.cannotPost')}
        text={t('notices.suspendedText')}
        action={{ label: t('notices.why'), href: '/moderation' }}
      />
    </Screen>
  );
}
