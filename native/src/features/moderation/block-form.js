import { useTranslation } from 'react-i18next';
import { Button, FormError, Text, toast } from '@/components';
import { errorMessage } from '@/lib/api';
import { useAction } from '@/lib/query';

export function BlockForm({ content, onDone }) {
  const { t } = useTranslation('moderation');
  const block = useAction('blockAuthor', {
    onSuccess({ itemOnly }) {
      onDone();
      toast(t(itemOnly ? 'block.doneItem' : 'block.done'));
    },
  });
  return (
    <>
      <Text className="px-1">{t('block.text')}</Text>
      <Text tone="muted" className="px-1">
        {t('block.unsigned')}
      </Text>
      <FormError message={block.error && errorMessage(block.error)} />
      <Button
        variant="danger"
        label={t('block.action')}
        busy={block.isPending}
        onPress={() => block.mutate(content)}
      />
    </>
  );
}
