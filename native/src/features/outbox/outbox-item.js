import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Text, toast } from '@/components';
import { errorMessage } from '@/lib/api';
import { formatAge } from '@/lib/format';
import { needsAttention } from '@/lib/outbox';
import { copyText } from '@/lib/share';
import { ItemActions } from './item-actions';
import { PendingBadge } from './pending-badge';
import { QueuedPhotos } from './queued-photos';

function typedText({ body, text, reason, answers = {} }) {
  return [body, text, reason, ...Object.values(answers).map((answer) => [answer].flat().join(', '))]
    .filter(Boolean)
    .join('\n');
}

function Reason({ error }) {
  const lines = new Set([errorMessage(error), ...Object.values(error.fields ?? {})]);
  return <Text tone="danger">{[...lines].join(' ')}</Text>;
}

export function OutboxItem({ item }) {
  const { t } = useTranslation('outbox');
  const title = item.input.title ?? item.label;
  const text = item.summary ?? typedText(item.input);
  const stuck = needsAttention(item);

  async function copy() {
    await copyText([title, text].filter(Boolean).join('\n'));
    toast(t('copied'));
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" tone="muted">
          {t('written', { what: t([`calls.${item.call}`, 'calls.other']), age: formatAge(item.createdAt) })}
        </Text>
        <PendingBadge item={item} />
      </View>
      {title ? <Text variant="strong">{title}</Text> : null}
      {text ? <Text numberOfLines={stuck ? undefined : 3}>{text}</Text> : null}
      <QueuedPhotos item={item} />
      {item.error && (stuck || item.error.code !== 'offline') && <Reason error={item.error} />}
      <ItemActions item={item}>
        {item.state === 'refused' && text ? (
          <Button small variant="secondary" icon="copy" label={t('copy')} onPress={copy} />
        ) : null}
      </ItemActions>
    </Card>
  );
}
