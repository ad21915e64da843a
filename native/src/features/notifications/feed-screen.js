import { useTranslation } from 'react-i18next';
import { Button, IconButton, PagedList, Screen } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction, usePagedCall } from '@/lib/query';
import { NotificationRow } from './notification-row';
import { PushOffer } from './push-offer';
import { useUnreadCount } from './use-unread-count';

const renderItem = ({ item }) => <NotificationRow notice={item} />;

export function FeedScreen() {
  const { t } = useTranslation('notifications');
  const feed = usePagedCall('listNotifications');
  const unread = useUnreadCount();
  const markAll = useAction('markNotificationsRead', {
    onError: showFailure,
  });
  const [newest] = feed.items;

  // Only up to what is on screen: one that arrives meanwhile stays unread.
  const markAllButton = unread > 0 && newest && (
    <Button
      small
      variant="secondary"
      icon="check"
      label={t('markAllRead')}
      busy={markAll.isPending}
      onPress={() => markAll.mutate({ upTo: newest.createdAt })}
    />
  );

  return (
    <Screen
      title={t('title')}
      back={false}
      access="user"
      scroll={false}
      actions={<IconButton icon="sliders" label={t('settings.title')} href="/settings/notifications" />}
    >
      <PagedList
        query={feed}
        renderItem={renderItem}
        header={
          <>
            <PushOffer />
            {markAllButton}
          </>
        }
        empty={{ icon: 'bell', title: t('empty.title'), text: t('empty.text') }}
      />
    </Screen>
  );
}
