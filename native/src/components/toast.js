import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './icon';
import { OnTop } from './layers';
import { Text } from './text';

const SHOWN_FOR = 4000;
const BELOW_HEADER = 60;

const useMessage = create(() => ({ message: null }));
let timer;

export function toast(text, tone = 'positive') {
  useMessage.setState({ message: { text, tone } });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timer);
  timer = setTimeout(() => useMessage.setState({ message: null }), SHOWN_FOR);
}

function Toast() {
  const message = useMessage((state) => state.message);
  const { top } = useSafeAreaInsets();
  const failed = message?.tone === 'danger';
  return (
    <View
      role="status"
      pointerEvents="none"
      className="absolute inset-x-4 items-center"
      style={{ top: top + BELOW_HEADER }}
    >
      {message && (
        <View
          className={`w-full max-w-[480px] flex-row items-center gap-3 rounded-xl border px-4 py-3 shadow-lg ${failed ? 'border-destructive bg-destructive' : 'border-accent bg-brand-deep'}`}
        >
          <Icon
            name={message.tone === 'positive' ? 'check-circle' : 'alert-circle'}
            tone={failed ? 'onBrand' : 'accent'}
          />
          <Text variant="label" tone="onBrand" className="flex-1">
            {message.text}
          </Text>
        </View>
      )}
    </View>
  );
}

export const ToastHost = () => (
  <OnTop>
    <Toast />
  </OnTop>
);
