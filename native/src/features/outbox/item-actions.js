import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, useConfirm } from '@/components';
import { useOnline } from '@/lib/connection';
import { retryItem } from '@/lib/outbox';
import { discardEverywhere, mayOutliveDiscarding } from './discard';

export function ItemActions({ item, onDiscarded, children }) {
  const { t } = useTranslation('outbox');
  const confirm = useConfirm();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const words = item.state === 'photos' ? 'photos' : 'item';

  function retry() {
    setBusy(true);
    retryItem(item).finally(() => setBusy(false));
  }

  async function discard() {
    const action = t(`${words}.discard`);
    const text = t(mayOutliveDiscarding(item) ? `${words}.mayHaveArrived` : 'item.discardText');
    const question = { title: t(`${words}.discardTitle`), text, action };
    if (!(await confirm({ ...question, icon: 'trash-2', danger: true }))) return;
    await discardEverywhere(item);
    onDiscarded?.();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {online && item.error && (
        <Button
          small
          variant="secondary"
          icon="refresh-cw"
          label={t(`${words}.retry`)}
          busy={busy}
          onPress={retry}
        />
      )}
      {children}
      <Button small variant="quiet" label={t(`${words}.discard`)} onPress={discard} />
    </View>
  );
}
