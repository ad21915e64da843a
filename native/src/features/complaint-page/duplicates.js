import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, MenuGroup, Row, Text, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatNumber } from '@/lib/format';
import { useAction } from '@/lib/query';

export function DuplicateMark({ complaint: { id, duplicateOfId, responses, viewer } }) {
  const { t } = useTranslation('complaints');
  const confirm = useConfirm();
  const removal = useAction('removeDuplicateMark', { onError: showFailure });
  const mark = duplicateOfId && responses.findLast(({ action }) => action === 'duplicate');
  if (!mark) return null;

  async function remove() {
    const question = {
      title: t('duplicate.removeTitle'),
      text: t('duplicate.removeText'),
      action: t('duplicate.remove'),
    };
    if (await confirm({ ...question, icon: 'copy' })) removal.mutate({ complaintId: id });
  }

  return (
    <Callout title={t('duplicate.title', { name: mark.authorName })} text={mark.text}>
      <Text variant="caption" tone="muted">
        {t('duplicate.text')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button small variant="secondary" label={t('duplicate.open')} href={`/complaints/${duplicateOfId}`} />
        {viewer.canUnmark && (
          <Button
            small
            variant="quiet"
            label={t('duplicate.remove')}
            busy={removal.isPending}
            onPress={remove}
          />
        )}
      </View>
    </Callout>
  );
}

export function Duplicates({ duplicates }) {
  const { t } = useTranslation('complaints');
  return (
    <MenuGroup title={t('duplicate.others')}>
      {duplicates.map(({ id, title, supportCount: count }) => (
        <Row
          key={id}
          icon="copy"
          label={title}
          hint={t('support.count', { count, number: formatNumber(count) })}
          href={`/complaints/${id}`}
        />
      ))}
    </MenuGroup>
  );
}
