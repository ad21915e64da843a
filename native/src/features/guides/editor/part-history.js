import { useTranslation } from 'react-i18next';
import { Button, Empty, Text, Timeline } from '@/components';
import { formatDateTime } from '@/lib/format';

export function PartHistory({ versions, onRestore }) {
  const { t } = useTranslation('guides');
  if (versions.length === 0)
    return <Empty icon="clock" title={t('history.none')} text={t('history.noneText')} />;
  const entryOf = (version, index) => ({
    key: version.id,
    icon: version.body ? 'upload' : 'eye-off',
    tone: version.body && index === 0 ? 'positive' : 'neutral',
    title: t(version.body ? 'history.published' : 'history.withdrawn', {
      name: version.authorName ?? t('history.formerUser'),
    }),
    meta: formatDateTime(version.publishedAt),
    content: version.body && (
      <>
        <Text tone="muted" numberOfLines={4}>
          {version.body}
        </Text>
        <Button
          small
          variant="secondary"
          className="self-start"
          label={t('history.restore')}
          onPress={() => onRestore(version)}
        />
      </>
    ),
  });
  return <Timeline items={versions.map(entryOf)} />;
}
