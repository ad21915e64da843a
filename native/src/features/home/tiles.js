import { useWindowDimensions, View } from 'react-native';
import { Card, Icon, Text } from '@/components';
import { useIsWide } from '@/lib/theme';

// In less room, or with larger text, a word such as "Administration" would break in two.
const ROOM_FOR_TWO = 350;

/** A grid of links. Each tile is `{ key, icon, label, href }`. */
export function Tiles({ tiles }) {
  const screen = useWindowDimensions();
  const onPhone = screen.width / screen.fontScale < ROOM_FOR_TWO ? 'w-full' : 'w-1/2';
  const width = useIsWide() ? 'w-1/4' : onPhone;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {tiles.map(({ key, icon, label, href }) => (
        <View key={key} className={`p-1 ${width}`}>
          <Card padded={false} href={href} className="min-h-14 grow flex-row items-center gap-2.5 px-3 py-2">
            <Icon name={icon} size={20} tone="positive" />
            <Text variant="label" className="flex-1">
              {label}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}
