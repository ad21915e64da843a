import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useIsWide } from '@/lib/theme';
import { IconButton } from './button';
import { Logo } from './logo';
import { Text } from './text';
import { useSystemBack } from './use-system-back';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** In a browser, a keyboard or screen reader carries on from the title of the screen that has just opened. */
function useStartHere() {
  const ref = useRef(null);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web' || ref.current?.closest('main').contains(document.activeElement)) return;
      ref.current?.focus({ preventScroll: true });
    }, []),
  );
  return ref;
}

export function TitleBar({ title, subtitle, back, onBack, actions }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const start = useStartHere();
  useSystemBack(onBack);
  return (
    <View className={`min-h-[52px] flex-row items-center pr-2 ${back ? 'gap-1 pl-1' : 'gap-2.5 pl-4'}`}>
      {back && <IconButton icon="arrow-left" label={t('back')} onPress={() => (onBack ?? goBack)()} />}
      {!back && !wide && <Logo size={30} />}
      <View ref={start} tabIndex={-1} className="flex-1 py-1">
        <Text variant="title" level={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
