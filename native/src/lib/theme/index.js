import { vars } from 'nativewind';
import { useSyncExternalStore } from 'react';
import { Appearance, useWindowDimensions } from 'react-native';
import { usePreferences } from '../preferences';
import { cssName, palettes } from './palette';

const WIDE_FROM = 900;
const CRAMPED_UNDER = 350;

const variablesOf = (palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${cssName(name)}`, value])));
const variables = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) };

// In a browser `useColorScheme` subscribes afresh on each render, and misses a change that comes with one.
function onSystemChange(notify) {
  const subscription = Appearance.addChangeListener(notify);
  return () => subscription.remove();
}

/** 'light' or 'dark': the stored choice, or else the system's. */
export function useScheme() {
  const choice = usePreferences((preferences) => preferences.theme);
  const system =
    useSyncExternalStore(onSystemChange, Appearance.getColorScheme) === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

export const useColors = () => palettes[useScheme()];

/** The style that gives colour classes their values. A browser draws modals outside the root, so each needs it too. */
export const useThemeVariables = () => variables[useScheme()];

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** True on a small phone, or where large text makes any phone hold as little. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_UNDER;
}
