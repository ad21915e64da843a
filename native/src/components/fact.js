import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

/** A few words beside a small icon, in a row of a list. Without `text` it draws nothing. */
export function Fact({ icon, text, tone = 'muted' }) {
  if (!text) return null;
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={13} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
