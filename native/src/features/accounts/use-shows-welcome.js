import { usePathname } from 'expo-router';
import { usePreferences } from '@/lib/preferences';
import { useUserId } from '@/lib/session';

/** The welcome stands in for Home on a first launch, so a link still opens its own screen. */
export function useShowsWelcome() {
  const welcomed = usePreferences((preferences) => preferences.welcomed);
  const userId = useUserId();
  return usePathname() === '/' && !welcomed && !userId;
}
