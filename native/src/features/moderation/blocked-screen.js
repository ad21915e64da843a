import { useTranslation } from 'react-i18next';
import { Button, Card, PagedList, Row, Screen } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction, usePagedCall } from '@/lib/query';

function BlockRow({ block }) {
  const { t } = useTranslation('moderation');
  const unblock = useAction('unblock', { onError: showFailure });
  const label = block.name ?? block.title ?? t('kinds.complaint');
  const button = (
    <Button
      small
      variant="secondary"
      label={t('blocked.unblock')}
      aria-label={t('blocked.unblockNamed', { name: label })}
      busy={unblock.isPending}
      onPress={() => unblock.mutate({ blockId: block.id })}
    />
  );
  return (
    <Card padded={false}>
      <Row
        icon={block.name ? 'user-x' : 'flag'}
        label={label}
        hint={!block.name && t('blocked.itemOnly')}
        right={button}
      />
    </Card>
  );
}

export function BlockedScreen() {
  const { t } = useTranslation('moderation');
  return (
    <Screen title={t('blocked.title')} access="user" scroll={false}>
      <PagedList
        query={usePagedCall('listBlocks')}
        empty={{ icon: 'slash', title: t('blocked.empty'), text: t('blocked.emptyText') }}
        renderItem={({ item }) => <BlockRow block={item} />}
      />
    </Screen>
  );
}
