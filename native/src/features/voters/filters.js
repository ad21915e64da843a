import { CONTACT_STATUSES } from '@election-platform/contract/voters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipGroup, ChipRow, SearchField } from '@/components';
import { GROUP_ICONS, GroupSheet } from './group-sheet';

export function Filters({ ownerId, filters, statuses, onSearch, onChange }) {
  const { t } = useTranslation('voters');
  const [picking, setPicking] = useState(null);

  function labelOf(value) {
    const label = t(`status.${value}`);
    const count = statuses?.find(({ contactStatus }) => contactStatus === value)?.count;
    return count === undefined ? label : t('counted', { label, number: count });
  }
  function pick(name) {
    onChange({ [picking]: name });
    setPicking(null);
  }
  return (
    <>
      <SearchField label={t('search')} onSearch={onSearch} />
      <View>
        <ChipGroup
          scroll
          label={t('contactStatus')}
          options={[
            { label: t('all') },
            ...CONTACT_STATUSES.map((value) => ({ value, label: labelOf(value) })),
          ]}
          value={filters.contactStatus}
          onChange={(contactStatus) => onChange({ contactStatus })}
        />
        <ChipRow scroll>
          {Object.entries(GROUP_ICONS).map(([by, icon]) => (
            <Chip
              key={by}
              icon={icon}
              label={filters[by] ? t(`groups.${by}.named`, { name: filters[by] }) : t(`groups.${by}.any`)}
              selected={Boolean(filters[by])}
              onPress={() => setPicking(by)}
            />
          ))}
        </ChipRow>
      </View>
      {picking && (
        <GroupSheet
          ownerId={ownerId}
          by={picking}
          chosen={filters[picking]}
          onPick={pick}
          onClose={() => setPicking(null)}
          footer={
            <Button variant="secondary" label={t(`groups.${picking}.any`)} onPress={() => pick(undefined)} />
          }
        />
      )}
    </>
  );
}
