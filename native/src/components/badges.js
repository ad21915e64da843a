import { View } from 'react-native';
import { FILLS, Icon } from './icon';
import { Text } from './text';

export function StatusBadge({ label, tone = 'neutral', icon }) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${FILLS[tone]}`}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="overline" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }) {
  if (!count) return null;
  return (
    <View className="min-w-[18px] items-center rounded-full bg-destructive px-1 py-px">
      <Text variant="tag" tone="onBrand" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
