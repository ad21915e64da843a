import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ChoiceRow, PagedList, SearchField, Sheet } from '@/components';
import { usePagedCall } from '@/lib/query';

function Areas({ selected, multiple, onPick }) {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const query = usePagedCall('listAreas', q ? { q, limit: 50 } : { limit: 50 }, { persist: !q });
  const renderItem = ({ item }) => (
    <Card padded={false}>
      <ChoiceRow
        role={multiple ? 'checkbox' : 'radio'}
        label={item.name}
        hint={`${item.code} · ${item.setName}`}
        checked={selected.includes(item.id)}
        onPress={() => onPick(item)}
      />
    </Card>
  );
  return (
    <>
      <View className="px-4">
        <SearchField label={t('areas.search')} onSearch={setQ} />
      </View>
      <PagedList
        query={query}
        gap={6}
        extraData={selected}
        renderItem={renderItem}
        empty={{ icon: 'map', title: t(q ? 'areas.noMatch' : 'areas.none') }}
      />
    </>
  );
}

/** `onPick` gets an area, or null for "Not listed yet". `selected` is an id or a list of them. */
export function AreaPicker({ open, onClose, onPick, title, selected, multiple, allowNone }) {
  const { t } = useTranslation();
  function pick(area) {
    if (!multiple) onClose();
    onPick(area);
  }
  const footer = multiple ? (
    <Button label={t('done')} onPress={onClose} />
  ) : (
    allowNone && <Button variant="secondary" label={t('areas.notListed')} onPress={() => pick(null)} />
  );
  return (
    <Sheet open={open} onClose={onClose} title={title ?? t('areas.choose')} scroll={false} footer={footer}>
      <Areas selected={[selected].flat()} multiple={multiple} onPick={pick} />
    </Sheet>
  );
}
