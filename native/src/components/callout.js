import { View } from 'react-native';
import { Text } from './text';

const LOOKS = {
  neutral: ['bg-card', 'bg-accent'],
  positive: ['bg-positive-fill', 'bg-positive'],
  attention: ['bg-attention-fill', 'bg-attention'],
  danger: ['bg-danger-fill', 'bg-danger'],
  hazard: ['bg-hazard', 'bg-on-accent'],
};

export function Callout({ title, text, tone = 'neutral', children, ...props }) {
  const [fill, edge] = LOOKS[tone];
  const ink = tone === 'hazard' ? 'onAccent' : 'ink';
  return (
    <View className={`flex-row overflow-hidden rounded-2xl ${fill}`} {...props}>
      <View className={`w-1 ${edge}`} />
      <View className="flex-1 gap-1.5 px-4 py-3">
        {title ? (
          <Text variant="label" tone={ink}>
            {title}
          </Text>
        ) : null}
        {text ? <Text tone={ink}>{text}</Text> : null}
        {children}
      </View>
    </View>
  );
}
