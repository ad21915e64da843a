import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

/** Tells TanStack Query's managers, which the whole app reads, about the phone's signal and foreground state. */
export function watchConnection() {
  if (Platform.OS === 'web') {
    onlineManager.setOnline(navigator.onLine);
    return;
  }
  // The default reachability check would call a third party from every phone.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
    return () => subscription.remove();
  });
}

export const isOnline = () => onlineManager.isOnline();
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** Calls back when the signal returns or the app comes to the front. */
export function onWake(listener) {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((awake) => awake && listener()),
  );
  return () => stops.forEach((stop) => stop());
}
