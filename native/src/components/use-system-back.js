import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back do what the header's arrow does, such as return to a wizard's last step. */
export function useSystemBack(onBack) {
  const active = useIsFocused() && Platform.OS === 'android' && Boolean(onBack);
  const press = useEffectEvent(() => void onBack());
  useEffect(() => {
    if (!active) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [active]);
}
