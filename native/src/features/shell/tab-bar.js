import { impactAsync } from 'expo-haptics';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, IconDisc, Tappable, Text } from '@/components';
import { openChooser } from './chooser';
import { useTabs } from './tabs';

function Slot({ label, tone, children, ...props }) {
  return (
    <Tappable className="min-h-[60px] flex-1 items-center justify-end gap-1 px-0.5 pb-2" {...props}>
      {children}
      <Text variant="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} className="max-w-full">
        {label}
      </Text>
    </Tappable>
  );
}

function Tab({ tab }) {
  const { t } = useTranslation('home');
  const current = usePathname() === tab.href;
  const tone = current ? 'positive' : 'muted';
  const label = t(`tabs.${tab.key}`);
  return (
    <Slot
      label={label}
      tone={tone}
      href={tab.href}
      aria-label={tab.count ? t('tabs.unread', { label, count: tab.count }) : label}
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
    >
      <View>
        <Icon name={tab.icon} size={23} tone={tone} />
        <View className="absolute -top-1.5 start-3">
          <CountBadge count={tab.count} />
        </View>
      </View>
    </Slot>
  );
}

function raise() {
  if (Platform.OS !== 'web') impactAsync();
  openChooser();
}

export function TabBar() {
  const { t } = useTranslation('home');
  const { bottom } = useSafeAreaInsets();
  const tabs = useTabs().map((tab) => <Tab key={tab.key} tab={tab} />);
  return (
    <View
      role="navigation"
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: bottom }}
    >
      {tabs.slice(0, 2)}
      <Slot label={t('tabs.act')} tone="muted" onPress={raise}>
        <View className="-mt-4">
          <IconDisc name="plus" tone="accent" size={48} />
        </View>
      </Slot>
      {tabs.slice(2)}
    </View>
  );
}
