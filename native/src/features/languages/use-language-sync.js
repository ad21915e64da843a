import { HOUR } from '@election-platform/contract/limits';
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { api } from '@/lib/api';
import { useOnline } from '@/lib/connection';
import { currentLanguage } from '@/lib/i18n';
import { wantedLanguage } from '@/lib/i18n/choice';
import { setPreferences } from '@/lib/preferences';
import { useCall } from '@/lib/query';
import { useSession, useUserId } from '@/lib/session';

/** Keeps to the languages that the operator offers, and has the account's pushes and codes follow this device's. */
export function useLanguageSync() {
  const offered = useCall('listLanguages', {}, { staleTime: HOUR }).data?.languages;
  const userId = useUserId();
  const online = useOnline();

  useEffect(() => {
    if (offered)
      setPreferences({ offered }).then(() => wantedLanguage() === currentLanguage() || reloadAppAsync());
  }, [offered]);
  // Not whenever the account changes, or two devices in two languages would take turns for ever.
  useEffect(() => {
    const language = currentLanguage();
    if (userId && online && useSession.getState().user.language !== language)
      api.updateMe({ language }).catch(() => {});
  }, [userId, online]);
}
