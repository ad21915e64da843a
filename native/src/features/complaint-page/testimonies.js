import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, Card, Gallery, IconButton, IconDisc, Section, Text, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { ContentMenu } from '@/features/moderation/content-menu';
import { formatAge } from '@/lib/format';
import { useAction, usePagedCall } from '@/lib/query';

function RemoveButton({ complaintId }) {
  const { t } = useTranslation('supports');
  const confirm = useConfirm();
  const removal = useAction('removeTestimony', { onError: showFailure });
  async function remove() {
    const question = {
      title: t('testimony.removeTitle'),
      text: t('testimony.removeText'),
      action: t('testimony.remove'),
    };
    if (await confirm({ ...question, icon: 'trash-2', danger: true })) removal.mutate({ complaintId });
  }
  return <IconButton icon="trash-2" tone="muted" label={t('testimony.remove')} onPress={remove} />;
}

function Testimony({
  testimony: { id, authorName, isOwn, text, photoUrls, hiddenReason, createdAt },
  complaintId,
}) {
  const { t } = useTranslation('supports');
  return (
    <Card role="article">
      <View className="-me-2 flex-row items-center gap-3">
        {authorName ? <Avatar name={authorName} /> : <IconDisc name="user" />}
        <View className="flex-1">
          <Text variant="label">{authorName ?? t('testimony.nameless')}</Text>
          <Text variant="caption" tone="muted">
            {formatAge(createdAt)}
          </Text>
        </View>
        {isOwn ? (
          <RemoveButton complaintId={complaintId} />
        ) : (
          <ContentMenu kind="testimony" id={id} photoUrls={photoUrls} />
        )}
      </View>
      <Text selectable>{text}</Text>
      {hiddenReason ? <Text tone="danger">{t('complaints:hidden.entry')}</Text> : null}
      <Gallery urls={photoUrls} />
    </Card>
  );
}

export function Testimonies({ complaintId }) {
  const { t } = useTranslation('supports');
  const list = usePagedCall('listTestimonies', { complaintId, limit: 5 });
  if (!list.items.length) return null;
  return (
    <Section title={t('testimony.list')}>
      {list.items.map((testimony) => (
        <Testimony key={testimony.id} testimony={testimony} complaintId={complaintId} />
      ))}
      {list.hasNextPage && (
        <Button
          small
          variant="quiet"
          label={t('testimony.more')}
          busy={list.isFetchingNextPage}
          onPress={list.loadMore}
        />
      )}
    </Section>
  );
}
