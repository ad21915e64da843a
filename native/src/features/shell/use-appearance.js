import { DarkTheme, DefaultTheme } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform } from 'react-native';
import { usePreferences } from '@/lib/preferences';
import { useColors, useScheme } from '@/lib/theme';

/** Carries the theme to what the system draws (keyboards, pickers, scroll bars), and gives the navigator's. */
export function useAppearance() {
  const choice = usePreferences((preferences) => preferences.theme);
  const scheme = useScheme();
  const colors = useColors();

  useEffect(() => {
    setBackgroundColorAsync(colors.page);
    if (Platform.OS === 'web') document.documentElement.style.setProperty('color-scheme', scheme);
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice, scheme, colors]);

  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
}
