import { ActivityIndicator, View } from 'react-native';
import { useColors } from '@/lib/theme';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

const LOOKS = {
  primary: ['border-brand-edge bg-brand', 'accent'],
  secondary: ['border-faint bg-card', 'ink'],
  quiet: ['border-transparent', 'positive'],
  danger: ['border-destructive bg-destructive', 'onBrand'],
  accent: ['border-accent bg-accent', 'onAccent'],
  outlined: ['border-on-brand', 'onBrand'],
  disabled: ['border-disabled bg-disabled', 'muted'],
};

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  reason,
  small,
  className = '',
  ...props
}) {
  const colors = useColors();
  const [surface, tone] = LOOKS[disabled ? 'disabled' : variant];
  const size = small ? 'min-h-11 rounded-xl px-3.5 py-2' : 'min-h-[52px] rounded-2xl px-4 py-3';
  return (
    <View className={`gap-1.5 ${className}`}>
      <Tappable
        disabled={Boolean(disabled || busy)}
        aria-busy={Boolean(busy)}
        className={`flex-row items-center justify-center gap-2 border ${size} ${surface}`}
        {...props}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {icon && !busy && <Icon name={icon} tone={tone} size={small ? 16 : 18} />}
        <Text variant={small ? 'label' : 'strong'} tone={tone} className="shrink text-center">
          {label}
        </Text>
      </Tappable>
      {disabled && reason ? (
        <Text variant="caption" tone="muted" className="text-center">
          {reason}
        </Text>
      ) : null}
    </View>
  );
}

export function IconButton({ icon, label, tone = 'ink', className = '', ...props }) {
  return (
    <Tappable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon name={icon} size={21} tone={props.disabled ? 'faint' : tone} />
    </Tappable>
  );
}
