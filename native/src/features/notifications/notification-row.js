import { describeNotice } from '@election-platform/contract/notice-kinds';
import { useTranslation } from 'react-i18next';
import { FeedRow, StatusBadge } from '@/components';
import { AlertLabel } from '@/features/alerts/alert-label';
import { formatAge } from '@/lib/format';
import { markRead } from './open-notice';
import { TOPIC_ICONS } from './topic-icons';

export function NotificationRow({ notice }) {
  const { t } = useTranslation('notifications');
  const { topic, path, textKeys } = describeNotice(notice);
  const isAlert = notice.kind === 'alert.sent';
  const calmTone = notice.read ? 'positive' : 'accent';
  return (
    <FeedRow
      href={path}
      onPress={() => notice.read || markRead(notice)}
      icon={notice.urgent ? 'alert-triangle' : TOPIC_ICONS[topic]}
      tone={notice.urgent ? 'danger' : calmTone}
      title={(isAlert && notice.from) || t(textKeys)}
      detail={isAlert ? notice.title : [notice.from, notice.title].filter(Boolean).join(': ')}
      meta={formatAge(notice.createdAt)}
      unread={!notice.read}
    >
      {isAlert && (
        <AlertLabel official={notice.detail.event === 'official'} campaign={notice.detail.event !== 'team'} />
      )}
      {!notice.read && (
        <StatusBadge
          tone="attention"
          label={notice.earlierCount ? t('merged', { count: notice.earlierCount + 1 }) : t('new')}
        />
      )}
    </FeedRow>
  );
}
