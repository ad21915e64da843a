import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSession } from '@/lib/session';
import { useIsWide } from '@/lib/theme';
import { AccessGate, mayEnter } from './access-gate';
import { EnterScope } from './fields/enter-key';
import { DetailPane } from './panes';
import { TitleBar } from './title-bar';
import { useRefresh } from './use-refresh';

/** What the root layout shows under every screen's header. */
export const Banners = createContext(null);
/** True where a tab bar already keeps content clear of the home bar. */
export const AboveTabBar = createContext(false);

export function useWindowTitle(title) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web' && title) document.title = title;
    }, [title]),
  );
}

function ScrollingBody({ column, hugs, onRefresh, children }) {
  const refresh = useRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      style={hugs ? { flexGrow: 0 } : undefined}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && Platform.OS !== 'web' ? <RefreshControl {...refresh} /> : undefined}
    >
      <View className={`gap-3 p-4 ${hugs ? '' : 'pb-8'} ${column}`}>{children}</View>
    </ScrollView>
  );
}

export function Screen({
  access,
  back = true,
  scroll = true,
  wide,
  pinned,
  footer,
  onRefresh,
  children,
  ...header
}) {
  const { user } = useSession();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const banners = use(Banners);
  const aboveTabBar = use(AboveTabBar);
  const isDetail = Boolean(use(DetailPane));
  useWindowTitle(!isDetail && header.title);

  // In a wide window the main button follows a short form, instead of waiting far below it.
  const hugs = useIsWide() && scroll && Boolean(footer);
  const allowed = mayEnter(access, user);
  const column = `w-full self-center ${wide ? 'max-w-[1080px]' : 'max-w-[720px]'}`;
  const insets = {
    paddingTop: top,
    paddingBottom: aboveTabBar ? 0 : bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <EnterScope>
        <View
          {...(isDetail ? { role: 'complementary', 'aria-label': header.title } : { role: 'main' })}
          className="flex-1 bg-page"
          style={insets}
        >
          <View className="border-b border-line">
            <View className={column}>
              <TitleBar {...header} back={back} actions={allowed && header.actions} />
              {!isDetail && banners}
              {allowed && pinned ? <View className="gap-2 px-4 pb-3 pt-2">{pinned}</View> : null}
            </View>
          </View>
          {allowed && scroll ? (
            <ScrollingBody column={column} hugs={hugs} onRefresh={onRefresh}>
              {children}
            </ScrollingBody>
          ) : (
            <View className={`flex-1 ${column}`}>
              {allowed ? children : <AccessGate user={user} access={access} stays={!back} />}
            </View>
          )}
          {allowed && footer ? (
            <View className={hugs ? '' : 'border-t border-line'}>
              <View className={`gap-2 px-4 py-3 ${column}`}>{footer}</View>
            </View>
          ) : null}
        </View>
      </EnterScope>
    </KeyboardAvoidingView>
  );
}
