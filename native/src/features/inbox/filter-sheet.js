import { STATUSES } from '@election-platform/contract/complaint-rules';
import { INBOX_SORTS } from '@election-platform/contract/inbox';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ChipGroup, CountBadge, Field, IconButton, Sheet } from '@/components';
import { DownloadButton } from '@/components/download';
import { categoryOptions } from '@/features/complaints/categories';
import { AssigneeField } from './assignee-field';

export const NO_FILTERS = {
  status: 'unclosed',
  category: undefined,
  assigneeId: undefined,
  assigneeName: undefined,
};
const STATUSES_OF_TAB = { petitions: STATUSES.slice(1), complaints: ['open', 'resolved'] };

export const countFilters = ({ status, category, assigneeId }) =>
  [status !== NO_FILTERS.status, category, assigneeId].filter(Boolean).length;

function Filters({ filters, input, office, onChange }) {
  const { t } = useTranslation('inbox');
  const { control } = useForm({ values: { assignedMemberId: filters.assigneeId ?? null } });
  const any = { label: t('filters.any') };
  const groups = {
    sort: INBOX_SORTS.map((value) => ({ value, label: t(`sorts.${value}`) })),
    status: [
      { value: 'unclosed', label: t('filters.unclosed') },
      ...STATUSES_OF_TAB[filters.tab].map((value) => ({ value, label: t(`complaints:status.${value}`) })),
      { ...any, value: 'any' },
    ],
    category: [any, ...categoryOptions(t)],
  };
  return (
    <>
      {Object.entries(groups).map(([name, options]) => (
        <Field key={name} label={t(`filters.${name}`)}>
          <ChipGroup
            label={t(`filters.${name}`)}
            options={options}
            value={filters[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        </Field>
      ))}
      {office.teams.length > 0 && (
        <AssigneeField
          control={control}
          office={office}
          known={{ id: filters.assigneeId, name: filters.assigneeName }}
          label={t('filters.assignee')}
          noneLabel={t('filters.anyone')}
          onPick={(member) => onChange({ assigneeId: member?.id, assigneeName: member?.name })}
        />
      )}
      <DownloadButton call="exportInbox" input={input} fileName="inbox.csv" label={t('filters.export')} />
    </>
  );
}

export function FilterButton(props) {
  const { t } = useTranslation('inbox');
  const [open, setOpen] = useState(false);
  const count = countFilters(props.filters);
  const footer = (
    <View className="flex-row gap-2">
      {count > 0 && (
        <Button variant="secondary" label={t('filters.clear')} onPress={() => props.onChange(NO_FILTERS)} />
      )}
      <Button className="flex-1" label={t('filters.apply')} onPress={() => setOpen(false)} />
    </View>
  );
  return (
    <View>
      <IconButton
        icon="sliders"
        label={t(count ? 'filters.titleCounted' : 'filters.title', { count })}
        onPress={() => setOpen(true)}
      />
      <View pointerEvents="none" className="absolute right-0 top-0">
        <CountBadge count={count} />
      </View>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('filters.title')} footer={footer}>
        <Filters {...props} />
      </Sheet>
    </View>
  );
}
