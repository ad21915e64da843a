import { useTranslation } from 'react-i18next';
import { Callout } from '@/components';
import { useCall } from '@/lib/query';

/** Tells the reader why a moderator hid something of theirs on this complaint or profile. */
export function ModerationNotice({ pageId, kinds }) {
  const { t } = useTranslation('moderation');
  const { data } = useCall('listModerationNotices', { pageId });
  return (data?.items ?? [])
    .filter(({ kind }) => !kinds || kinds.includes(kind))
    .map(({ id, kind, reason }) => (
      <Callout key={id} tone="danger" title={t(`notices.hidden.${kind}`)} text={t('reason', { reason })} />
    ));
}
