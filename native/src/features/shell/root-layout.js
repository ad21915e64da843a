import { LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Banners, ConfirmHost, ToastHost } from '@/components';
import { useShowsWelcome } from '@/features/accounts/use-shows-welcome';
import { forgetPlanOnSignOut } from '@/features/elections/voter-plan';
import { followKeyDates } from '@/features/guides/follow-key-dates';
import { useLanguageSync } from '@/features/languages/use-language-sync';
import { NoticeRouting } from '@/features/notifications/notice-routing';
import { DataProvider } from '@/lib/data-provider';
import { currentDirection } from '@/lib/i18n';
import { startLanguage, wantedLanguage } from '@/lib/i18n/choice';
import { loadPreferences } from '@/lib/preferences';
import { ScreenReads } from '@/lib/query';
import { useSession } from '@/lib/session';
import { useIsWide, useScheme, useThemeVariables } from '@/lib/theme';
import { Chooser } from './chooser';
import { loadFonts } from './fonts';
import { GlobalBanners } from './global-banners';
import { OfThisSession, useLeaveOnSessionEnd } from './session-end';
import { SideRail } from './side-rail';
import { useAppearance } from './use-appearance';

preventAutoHideAsync();

const BANNERS = <GlobalBanners />;

const aroundScreen = ({ children }) => (
  <OfThisSession>
    <ScreenReads>{children}</ScreenReads>
  </OfThisSession>
);

async function prepareLook() {
  await loadPreferences();
  await Promise.all([startLanguage(), loadFonts(wantedLanguage())]);
}

function useReady() {
  const [look, setLook] = useState(null);
  const sessionKnown = useSession((session) => session.ready);
  const ready = sessionKnown && Boolean(look);
  if (look?.error) throw look.error;

  useEffect(() => {
    prepareLook().then(
      () => setLook({}),
      (error) => setLook({ error }),
    );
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
  useLeaveOnSessionEnd();
  useLanguageSync();
  useEffect(() => forgetPlanOnSignOut(), []);
  useEffect(() => followKeyDates(), []);
  return (
    <View dir={currentDirection()} className="flex-1 flex-row bg-page" style={useThemeVariables()}>
      <StatusBar style={dark || welcome ? 'light' : 'dark'} />
      {wide && !welcome && <SideRail />}
      <View className="flex-1">
        <Banners value={BANNERS}>
          <LocaleProvider direction={currentDirection()}>
            <Stack screenOptions={{ headerShown: false }} screenLayout={aroundScreen} />
          </LocaleProvider>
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
