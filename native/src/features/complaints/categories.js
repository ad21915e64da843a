import { CATEGORIES } from '@election-platform/contract/complaint-rules';

export const CATEGORY_ICONS = {
  water: 'droplet',
  power: 'zap',
  roads: 'truck',
  sanitation: 'trash-2',
  health: 'heart',
  education: 'book-open',
  safety: 'shield',
  other: 'more-horizontal',
};

export const categoryOptions = (t) =>
  CATEGORIES.map((value) => ({
    value,
    label: t(`complaints:category.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
