import { categoryOptions } from './categories';

export const statusOptions = (t, statuses) =>
  statuses.map((value) => ({ value, label: t(`complaints:status.${value}`) }));

/** The groups of a `FilterButton` over complaints. `sort` and `status` bring their own options. */
export const filterGroups = (t, { sort, status }) => ({
  sort: { label: t('common:filters.sort'), ...sort },
  status: { label: t('common:filters.status'), ...status },
  category: {
    label: t('common:filters.category'),
    options: [{ label: t('common:filters.any') }, ...categoryOptions(t)],
  },
});
