import { STATUSES } from '@election-platform/contract/complaint-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipGroup, Field, Sheet } from '@/components';
import { AreaPicker } from '@/features/areas/area-picker';
import { categoryOptions } from '../categories';

const SORTS = ['newest', 'trending', 'supported'];

function FilterSheet({ filters, onChange, ...sheet }) {
  const { t } = useTranslation('complaints');
  const any = { value: undefined, label: t('filters.any') };
  const groups = {
    sort: SORTS.map((value) => ({ value, label: t(`filters.sorts.${value}`) })),
    status: [any, ...STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))],
    category: [any, ...categoryOptions(t)],
  };
  return (
    <Sheet
      {...sheet}
      title={t('filters.title')}
      footer={<Button label={t('filters.show')} onPress={sheet.onClose} />}
    >
      {Object.entries(groups).map(([name, options]) => (
        <Field key={name} label={t(`filters.${name}`)} hint={name === 'sort' && t('filters.trendingHint')}>
          <ChipGroup
            label={t(`filters.${name}`)}
            options={options}
            value={filters[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        </Field>
      ))}
    </Sheet>
  );
}

/** What narrows the list, each as a chip that takes itself off. `areaName` names an area that came by link. */
export function FilterBar({ filters, onChange, choosesArea, areaName }) {
  const { t } = useTranslation('complaints');
  const [sheet, setSheet] = useState(null);
  const { area, status, category, sort } = filters;
  const applied = [
    ['area', choosesArea && area && (area.name ?? areaName ?? t('common:areas.chosen'))],
    ['status', status && t(`status.${status}`)],
    ['category', category && t(`category.${category}`)],
  ].filter(([, label]) => label);
  const close = () => setSheet(null);

  return (
    <View className="-my-2 flex-row flex-wrap gap-x-2">
      <Chip
        icon="sliders"
        label={t('filters.open', { sort: t(`filters.sorts.${sort}`) })}
        onPress={() => setSheet('filters')}
      />
      {choosesArea && !area && (
        <Chip icon="map-pin" label={t('filters.area')} onPress={() => setSheet('area')} />
      )}
      {applied.map(([name, label]) => (
        <Chip
          key={name}
          selected
          icon="x"
          label={label}
          aria-label={t('filters.remove', { name: label })}
          onPress={() => onChange({ [name]: undefined })}
        />
      ))}
      <FilterSheet open={sheet === 'filters'} onClose={close} filters={filters} onChange={onChange} />
      <AreaPicker
        open={sheet === 'area'}
        onClose={close}
        title={t('filters.area')}
        selected={[]}
        onPick={(picked) => onChange({ area: picked })}
      />
    </View>
  );
}
