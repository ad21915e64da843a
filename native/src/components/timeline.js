import { View } from 'react-native';
import { IconDisc } from './icon';
import { Text } from './text';

function Entry({ icon = 'circle', tone, title, text, meta, content, action, last }) {
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconDisc name={icon} tone={tone} size={32} />
        {!last && <View className="w-0.5 flex-1 bg-line" />}
      </View>
      <View className={`flex-1 gap-1 pt-1.5 ${last ? '' : 'pb-5'}`}>
        <View className="flex-row items-start">
          <Text variant="label" className="flex-1">
            {title}
          </Text>
          {action ? <View className="-my-3 -me-2">{action}</View> : null}
        </View>
        {meta ? (
          <Text variant="caption" tone="muted">
            {meta}
          </Text>
        ) : null}
        {text ? <Text selectable>{text}</Text> : null}
        {content}
      </View>
    </View>
  );
}

export function Timeline({ items }) {
  return (
    <View role="list" className="rounded-2xl bg-card p-4">
      {items.map(({ key, ...item }, index) => (
        <Entry key={key ?? index} {...item} last={index === items.length - 1} />
      ))}
    </View>
  );
}
