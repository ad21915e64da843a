import { Children } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '@/lib/theme';
import { Card, Section, Surface } from './card';
import { Icon, IconDisc } from './icon';
import { Text } from './text';

export function MenuGroup({ title, children }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  const card = (
    <Card padded={false}>
      {rows.map((row, index) => (
        <View key={row.key} className={index ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

export function Row({ icon, label, hint, value, right, tone, ...props }) {
  const end = right ?? ((props.href || props.onPress) && <Icon name="chevron-right" tone="faint" />);
  return (
    <Surface className="min-h-[52px] flex-row items-center gap-3 rounded-2xl px-4 py-3" {...props}>
      {icon && <Icon name={icon} size={17} tone={tone ?? 'positive'} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={tone === 'danger' ? 'danger' : 'ink'}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {value != null && (
        <Text tone="muted" className="max-w-[50%] text-end">
          {value}
        </Text>
      )}
      {end ? <View className="max-w-[60%]">{end}</View> : null}
    </Surface>
  );
}

const UNREAD = {
  positive: 'border border-positive bg-positive-fill',
  danger: 'border border-danger bg-danger-fill',
};

export function FeedRow({ icon, tone, left, title, detail, meta, unread, children, ...props }) {
  const cramped = useIsCramped();
  const aside = meta ? (
    <Text variant="caption" tone="muted" className={cramped ? '' : 'max-w-[40%] pt-[3px] text-end'}>
      {meta}
    </Text>
  ) : null;
  const hasFoot = Children.toArray(children).length > 0 || (cramped && aside);
  return (
    <Surface
      className={`flex-row gap-3 rounded-2xl p-4 ${unread ? (UNREAD[tone] ?? UNREAD.positive) : 'bg-card'}`}
      {...props}
    >
      {left ?? (icon && <IconDisc name={icon} tone={tone} />)}
      <View className="flex-1 justify-center gap-1">
        <View className="flex-row items-start gap-2">
          <Text variant="strong" numberOfLines={3} className="flex-1">
            {title}
          </Text>
          {!cramped && aside}
        </View>
        {detail ? (
          <Text tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {hasFoot && (
          <View className="mt-1 flex-row flex-wrap items-center gap-2">
            {children}
            {cramped && aside}
          </View>
        )}
      </View>
    </Surface>
  );
}
