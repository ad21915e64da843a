import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedCall } from '@/lib/query';
import { useIsWide } from '@/lib/theme';
import { Card } from './card';
import { ChoiceRow } from './fields/choice-field';
import { PagedList } from './paged-list';
import { SearchField } from './search-field';
import { Sheet } from './sheet';

function Matches({ call, input, searchLabel, empty, rowOf, onPick }) {
  const { t } = useTranslation();
  // On a phone the keyboard would cover the list.
  const wide = useIsWide();
  const [q, setQ] = useState('');
  const query = usePagedCall(call, { ...input, ...(q && { q }), limit: 50 }, { persist: !q });
  return (
    <>
      <View className="px-4">
        <SearchField label={searchLabel} onSearch={setQ} autoFocus={wide} />
      </View>
      <PagedList
        query={query}
        gap={6}
        extraData={rowOf}
        empty={q ? { icon: 'search', title: t('noMatch') } : empty}
        renderItem={({ item }) => (
          <Card padded={false}>
            <ChoiceRow {...rowOf(item)} onPress={() => onPick(item)} />
          </Card>
        )}
      />
    </>
  );
}

/** Picks from a searchable list call. `rowOf(item)` gives a ChoiceRow's props. */
export function SearchSheet({ open, onClose, title, footer, ...list }) {
  return (
    <Sheet open={open} onClose={onClose} title={title} footer={footer} scroll={false}>
      <Matches {...list} />
    </Sheet>
  );
}
