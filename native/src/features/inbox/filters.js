import { STATUSES } from '@election-platform/contract/complaint-rules';
import { INBOX_SORTS } from '@election-platform/contract/inbox';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FilterButton } from '@/components';
import { DownloadButton } from '@/components/download';
import { filterGroups, statusOptions } from '@/features/complaints/filter-groups';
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

export function InboxFilters({ filters, input, office, onChange }) {
  const { t } = useTranslation('inbox');
  const { control } = useForm({ values: { assignedMemberId: filters.assigneeId ?? null } });
  const groups = filterGroups(t, {
    sort: { options: INBOX_SORTS.map((value) => ({ value, label: t(`sorts.${value}`) })) },
    status: {
      options: [
        { value: 'unclosed', label: t('filters.unclosed') },
        ...statusOptions(t, STATUSES_OF_TAB[filters.tab]),
        { value: 'any', label: t('common:filters.any') },
      ],
    },
  });
  return (
    <FilterButton
      groups={groups}
      values={filters}
      count={countFilters(filters)}
      onChange={onChange}
      onClear={() => onChange(NO_FILTERS)}
    >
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
    </FilterButton>
  );
}
