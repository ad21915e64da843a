import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconDisc, Text } from '@/components';
import { CATEGORY_ICONS } from '@/features/complaints/categories';
import { ComplaintStatus } from '@/features/complaints/status-badge';
import { Marks, useWaitingText } from './marks';

const workersOn = ({ assignments }) =>
  assignments
    .map(({ memberName }) => memberName)
    .filter(Boolean)
    .join(', ');

function Title({ item }) {
  const { t } = useTranslation('inbox');
  return (
    <View className="flex-row gap-2">
      <Text variant="strong" numberOfLines={3} className="shrink">
        {item.title}
      </Text>
      {!item.handled && (
        <View
          role="img"
          aria-label={t('row.unhandled')}
          className="mt-1.5 h-2.5 w-2.5 rounded-full bg-positive"
        />
      )}
    </View>
  );
}

const Standing = ({ item, className = '' }) => (
  <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
    <ComplaintStatus status={item.status} />
    <Marks item={item} />
  </View>
);

/** What makes the inbox's `PagedList` a table. */
export function useInboxTable(showArea) {
  const { t } = useTranslation('inbox');
  const columns = [
    { key: 'title', flex: 4, render: (item) => <Title item={item} /> },
    showArea && { key: 'constituencyName', flex: 2, minor: true },
    { key: 'status', flex: 3, render: (item) => <Standing item={item} /> },
    { key: 'assignees', flex: 2, minor: true, render: workersOn },
    { key: 'daysWaiting', flex: 1.5, numeric: true, minor: true },
    { key: 'supportCount', flex: 1.5, numeric: true },
  ];
  return {
    label: t('title'),
    columns: columns.filter(Boolean).map((column) => ({ ...column, title: t(`columns.${column.key}`) })),
    targetOf: ({ id }) => ({ href: `/complaints/${id}` }),
  };
}

/** Opens its complaint, or with `onToggle` is a checkbox. */
export function InboxRow({ item, showArea, selected, onToggle }) {
  const { t } = useTranslation('inbox');
  const facts = [
    t('row.supports', { count: item.supportCount }),
    useWaitingText(item),
    showArea && item.constituencyName,
  ];
  const workers = workersOn(item);
  const behaviour = onToggle
    ? { role: 'checkbox', 'aria-checked': selected, onPress: onToggle }
    : { href: `/complaints/${item.id}` };
  return (
    // A recycled row must not turn from a link into a checkbox.
    <Card
      key={Boolean(onToggle)}
      className={`border ${selected ? 'border-positive' : 'border-card'}`}
      {...behaviour}
    >
      <View className="flex-row gap-3">
        {onToggle ? (
          <View className="h-10 w-10 items-center justify-center">
            <Icon
              name={selected ? 'check-square' : 'square'}
              size={24}
              tone={selected ? 'positive' : 'faint'}
            />
          </View>
        ) : (
          <IconDisc name={CATEGORY_ICONS[item.category]} tone={item.overdue ? 'danger' : undefined} />
        )}
        <View className="flex-1 gap-1">
          <Title item={item} />
          <Text variant="caption" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {workers.length > 0 && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {t('row.assigned', { names: workers })}
            </Text>
          )}
          <Standing item={item} className="mt-1" />
        </View>
      </View>
    </Card>
  );
}
