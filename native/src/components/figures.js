import { View } from 'react-native';
import { formatNumber } from '@/lib/format';
import { useColors } from '@/lib/theme';
import { Surface } from './card';
import { Text } from './text';

export function ProgressBar({ value, label, color, onBrand }) {
  const colors = useColors();
  const percent = Math.min(1, Math.max(0, value || 0)) * 100;
  const meaning = label
    ? {
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(percent),
      }
    : { 'aria-hidden': true };
  return (
    <View
      className={`h-1.5 w-full overflow-hidden rounded-full ${onBrand ? 'bg-white/25' : 'bg-disabled'}`}
      {...meaning}
    >
      <View
        className="h-full rounded-full"
        style={{
          width: `${percent}%`,
          backgroundColor: color ?? (onBrand ? colors.accent : colors.positive),
        }}
      />
    </View>
  );
}

export function Stat({ value, label, tone = 'ink', ...props }) {
  return (
    <Surface className="min-w-[96px] shrink grow gap-0.5 rounded-2xl bg-card px-4 py-3" {...props}>
      <Text variant="figure" tone={tone}>
        {typeof value === 'number' ? formatNumber(value) : value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Surface>
  );
}

export function StatRow({ children }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
