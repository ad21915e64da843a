import { View } from 'react-native';
import { Text } from '@/components';

export function PartyTag({ colour, label, variant = 'caption', tone = 'muted' }) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: colour }} />
      <Text variant={variant} tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
