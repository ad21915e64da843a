import { useTranslation } from 'react-i18next';
import { Button, IconButton, MenuGroup, PagedList, Row, Screen } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useActions } from '@/features/menu/modules';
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
  const maySend = useActions().some(({ key }) => key === 'alert');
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
            {maySend && (
              <MenuGroup>
                <Row icon="volume-2" label={t('alerts:compose.title')} href="/alerts/new" />
              </MenuGroup>
            )}
            <PushOffer />
            {markAllButton}
          </>
        }
        empty={{ icon: 'bell', title: t('empty.title'), text: t('empty.text') }}
      />
    </Screen>
  );
}
