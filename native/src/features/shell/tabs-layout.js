import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { Platform, View } from 'react-native';
import { AboveTabBar } from '@/components';
import { useShowsWelcome } from '@/features/accounts/use-shows-welcome';
import { ScreenReads } from '@/lib/query';
import { useIsWide } from '@/lib/theme';
import { TabBar } from './tab-bar';

// A browser only stacks the other tabs behind this one, where the keyboard would still reach them.
function TabScene({ children }) {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, hidden && { visibility: 'hidden' }]}>{children}</View>;
}

const inScene = ({ children }) => (
  <TabScene>
    <ScreenReads>{children}</ScreenReads>
  </TabScene>
);

export function TabsLayout() {
  const wide = useIsWide();
  const welcome = useShowsWelcome();
  return (
    <AboveTabBar value={!wide}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={inScene}
        tabBar={() => !wide && !welcome && <TabBar />}
      />
    </AboveTabBar>
  );
}
