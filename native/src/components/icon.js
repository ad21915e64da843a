import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useColors } from '@/lib/theme';

export const FILLS = {
  positive: 'bg-positive-fill',
  attention: 'bg-attention-fill',
  danger: 'bg-danger-fill',
  neutral: 'bg-line',
  accent: 'border border-brand-edge bg-brand',
};

export function Icon({ name, size = 18, tone = 'ink' }) {
  const colors = useColors();
  return <Feather aria-hidden name={name} size={size} color={colors[tone] ?? colors.muted} />;
}

export function IconDisc({ name, size = 40, tone = 'positive' }) {
  return (
    <View
      className={`items-center justify-center rounded-full ${FILLS[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.45)} tone={tone} />
    </View>
  );
}
