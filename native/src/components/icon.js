import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { isMirrored } from '@/lib/i18n/layout';
import { useColors } from '@/lib/theme';

export const FILLS = {
  positive: 'bg-positive-fill',
  attention: 'bg-attention-fill',
  danger: 'bg-danger-fill',
  neutral: 'bg-line',
  accent: 'border border-brand-edge bg-brand',
};

const POINTS_ALONG_THE_LINE = /-(left|right)\b|^(send|log-in|log-out|list|external-link)$/;
const FLIPPED = { transform: [{ scaleX: -1 }] };

/** Without a name, as for a kind that only a newer server knows, it draws a plain ring. */
export function Icon({ name = 'circle', size = 18, tone = 'ink' }) {
  const colors = useColors();
  const style = isMirrored() && POINTS_ALONG_THE_LINE.test(name) ? FLIPPED : undefined;
  return <Feather aria-hidden style={style} name={name} size={size} color={colors[tone] ?? colors.muted} />;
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
