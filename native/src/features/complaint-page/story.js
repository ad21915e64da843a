import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Gallery, Icon, StatusBadge, Text } from '@/components';
import { formatAge } from '@/lib/format';
import { CATEGORY_ICONS } from '@/features/complaints/categories';
import { ComplaintStatus } from '@/features/complaints/status-badge';

function bylineOf(t, { hideName, authorName, viewer }) {
  if (hideName) return t(viewer.isAuthor ? 'author.youHidden' : 'author.hidden');
  return authorName ?? t('author.former');
}

/** The words of a complaint, sent or not. */
export function StoryCard({ complaint: { title, body, category, place }, badge, byline, children }) {
  const { t } = useTranslation('complaints');
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        {badge}
        <StatusBadge icon={CATEGORY_ICONS[category]} label={t(`category.${category}`)} />
      </View>
      <Text variant="title" level={2} selectable>
        {title}
      </Text>
      <Text variant="caption" tone="muted">
        {byline}
      </Text>
      {body ? <Text selectable>{body}</Text> : null}
      {place ? (
        <View className="flex-row items-center gap-2">
          <Icon name="map-pin" size={16} tone="positive" />
          <Text variant="label" className="flex-1">
            {place}
          </Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}

export function Story({ complaint }) {
  const { t } = useTranslation('complaints');
  const byline = `${bylineOf(t, complaint)} · ${formatAge(complaint.createdAt)}`;
  return (
    <StoryCard complaint={complaint} badge={<ComplaintStatus status={complaint.status} />} byline={byline}>
      <Gallery urls={complaint.photoUrls} />
    </StoryCard>
  );
}
