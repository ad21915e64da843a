import { View } from 'react-native';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

/** A view that can be tapped when it has somewhere to go. */
export function Surface(props) {
  return props.href || props.onPress ? <Tappable {...props} /> : <View {...props} />;
}

export function Card({ padded = true, className = '', ...props }) {
  return (
    <Surface
      className={`overflow-hidden rounded-2xl bg-card ${padded ? 'gap-2 p-4' : ''} ${className}`}
      {...props}
    />
  );
}

export function Section({ title, action, children }) {
  const { label, ...target } = action ?? {};
  return (
    <View className="mt-3 gap-2">
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="overline" tone="muted" level={2} className="shrink">
          {title}
        </Text>
        {action && (
          <Tappable
            className="-my-3 min-h-11 min-w-11 shrink flex-row items-center justify-end gap-0.5"
            {...target}
          >
            <Text variant="label" tone="positive" className="shrink">
              {label}
            </Text>
            <Icon name="chevron-right" size={16} tone="positive" />
          </Tappable>
        )}
      </View>
      {children}
    </View>
  );
}
