import { Stack, ThemeProvider } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Banners, ConfirmHost, ToastHost } from '@/components';
import { useShowsWelcome } from '@/features/accounts/use-shows-welcome';
import { forgetPlanOnSignOut } from '@/features/elections/voter-plan';
import { followKeyDates } from '@/features/guides/follow-key-dates';
import { NoticeRouting } from '@/features/notifications/notice-routing';
import { DataProvider } from '@/lib/data-provider';
import { loadPreferences, usePreferences } from '@/lib/preferences';
import { useSession } from '@/lib/session';
import { useIsWide, useScheme, useThemeVariables } from '@/lib/theme';
import { Chooser } from './chooser';
import { GlobalBanners } from './global-banners';
import { SideRail } from './side-rail';
import { useAppearance } from './use-appearance';
import { useFontsReady } from './use-fonts-ready';
import { useSignInOnExpiry } from './use-sign-in-on-expiry';

preventAutoHideAsync();

const BANNERS = <GlobalBanners />;

function useReady() {
  const fontsReady = useFontsReady();
  const sessionKnown = useSession((session) => session.ready);
  const themeKnown = usePreferences((preferences) => preferences.ready);
  const ready = sessionKnown && themeKnown && fontsReady;

  useEffect(() => {
    loadPreferences();
  }, []);
  useEffect(() => {
    if (ready) hideAsync();
  }, [ready]);
  return ready;
}

function Frame() {
  const wide = useIsWide();
  const welcome = useShowsWelcome();
  const dark = useScheme() === 'dark';
  useSignInOnExpiry();
  useEffect(() => forgetPlanOnSignOut(), []);
  useEffect(() => followKeyDates(), []);
  return (
    <View className="flex-1 flex-row bg-page" style={useThemeVariables()}>
      <StatusBar style={dark || welcome ? 'light' : 'dark'} />
      {wide && !welcome && <SideRail />}
      <View className="flex-1">
        <Banners value={BANNERS}>
          <Stack screenOptions={{ headerShown: false }} />
        </Banners>
        <ToastHost />
      </View>
      <NoticeRouting />
      <Chooser />
      <ConfirmHost />
    </View>
  );
}

export function RootLayout() {
  const ready = useReady();
  return (
    <ThemeProvider value={useAppearance()}>
      <DataProvider>{ready && <Frame />}</DataProvider>
    </ThemeProvider>
  );
}
