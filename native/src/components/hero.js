import { View } from 'react-native';
import { Surface } from './card';
import { Icon } from './icon';
import { Text } from './text';

export function Hero({ overline, title, text, strip, stripAction, children, ...props }) {
  return (
    <Surface className="overflow-hidden rounded-3xl border border-brand-edge bg-brand" {...props}>
      <View className="gap-1 p-5">
        {overline ? (
          <Text variant="overline" tone="accent">
            {overline}
          </Text>
        ) : null}
        <Text variant="title" tone="onBrand">
          {title}
        </Text>
        {text ? <Text tone="onBrand">{text}</Text> : null}
        {children}
      </View>
      {strip ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-brand-deep px-5 py-3">
          <Text variant="label" tone="accent" className="shrink">
            {strip}
          </Text>
          {stripAction ? (
            <View className="shrink flex-row items-center gap-1">
              <Text variant="label" tone="onBrand" className="shrink">
                {stripAction}
              </Text>
              <Icon name="chevron-right" size={16} tone="onBrand" />
            </View>
          ) : null}
        </View>
      ) : null}
    </Surface>
  );
}
