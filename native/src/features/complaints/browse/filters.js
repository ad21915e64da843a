import { STATUSES } from '@election-platform/contract/complaint-rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, FilterButton } from '@/components';
import { AreaPicker } from '@/features/areas/area-picker';
import { filterGroups, statusOptions } from '../filter-groups';

const SORTS = ['newest', 'trending', 'supported'];
export const NO_FILTERS = { sort: SORTS[0], status: undefined, category: undefined };

const namesSetIn = (filters) => Object.keys(NO_FILTERS).filter((name) => filters[name] !== NO_FILTERS[name]);

export function BrowseFilters({ filters, onChange }) {
  const { t } = useTranslation('complaints');
  const groups = filterGroups(t, {
    sort: {
      options: SORTS.map((value) => ({ value, label: t(`sort.${value}`) })),
      hint: t('filters.trendingHint'),
    },
    status: { options: [{ label: t('common:filters.any') }, ...statusOptions(t, STATUSES)] },
  });
  return (
    <FilterButton
      groups={groups}
      values={filters}
      count={namesSetIn(filters).length}
      onChange={onChange}
      onClear={() => onChange(NO_FILTERS)}
    />
  );
}

/** What narrows the list, each as a chip that takes itself off. `areaName` names an area that came by link. */
export function AppliedFilters({ filters, onChange, choosesArea, areaName }) {
  const { t } = useTranslation('complaints');
  const [picking, setPicking] = useState(false);
  const { area } = filters;
  const applied = namesSetIn(filters).map((name) => [name, t(`${name}.${filters[name]}`)]);
  if (choosesArea && area) applied.unshift(['area', area.name ?? areaName ?? t('common:areas.chosen')]);
  if (!choosesArea && !applied.length) return null;

  return (
    <View className="-my-2 flex-row flex-wrap gap-x-2">
      {choosesArea && !area && (
        <Chip icon="map-pin" label={t('filters.area')} onPress={() => setPicking(true)} />
      )}
      {applied.map(([name, label]) => (
        <Chip
          key={name}
          selected
          icon="x"
          label={label}
          aria-label={t('filters.remove', { name: label })}
          onPress={() => onChange({ [name]: NO_FILTERS[name] })}
        />
      ))}
      <AreaPicker
        open={picking}
        onClose={() => setPicking(false)}
        title={t('filters.area')}
        onPick={(picked) => onChange({ area: picked })}
      />
    </View>
  );
}
