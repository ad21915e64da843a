import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';
import { BulkSheet } from './bulk-sheet';

/** Stands in a selection for every entry that the filters let through, loaded or not. */
export const EVERY_MATCH = 'every match';

/** The foot of the list while entries are being selected. `picked` is their ids, or `EVERY_MATCH`. */
export function SelectionBar({ ownerId, filters, total, picked, mayDelete, onEnd }) {
  const { t } = useTranslation('voters');
  const [isOpen, setOpen] = useState(false);
  const [chosen, count] =
    picked === EVERY_MATCH ? [{ matching: filters }, total] : [{ voterIds: picked }, picked.length];
  return (
    <View className="flex-row gap-2">
      <Button variant="secondary" label={t('common:cancel')} onPress={onEnd} />
      <Button
        className="flex-1"
        label={t('bulk.change', { count })}
        disabled={!count}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <BulkSheet
          selection={{ ownerId, ...chosen }}
          count={count}
          mayDelete={mayDelete}
          onDone={onEnd}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
