import { router, useFocusEffect } from 'expo-router';
import { use, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useIsWide } from '@/lib/theme';
import { IconButton } from './button';
import { Logo } from './logo';
import { DetailPane } from './panes';
import { Text } from './text';
import { useSystemBack } from './use-system-back';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** In a browser, a keyboard or screen reader carries on from the title of the screen that has just opened. */
function useStartHere() {
  const ref = useRef(null);
  useFocusEffect(
    useCallback(() => {
      const main = Platform.OS === 'web' && ref.current?.closest('main');
      if (main && !main.contains(document.activeElement)) ref.current.focus({ preventScroll: true });
    }, []),
  );
  return ref;
}

export function TitleBar({ title, subtitle, back, onBack, actions }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const start = useStartHere();
  const pane = use(DetailPane);
  const showsBack = back && !pane;
  useSystemBack(onBack);
  return (
    <View className={`min-h-[52px] flex-row items-center pe-2 ${showsBack ? 'gap-1 ps-1' : 'gap-2.5 ps-4'}`}>
      {showsBack && <IconButton icon="arrow-left" label={t('back')} onPress={() => (onBack ?? goBack)()} />}
      {!back && !wide && <Logo size={30} />}
      <View ref={start} tabIndex={-1} className="flex-1 py-1">
        <Text variant="title" level={pane ? 2 : 1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {pane && <IconButton icon="x" label={t('close')} onPress={pane.close} />}
    </View>
  );
}
