import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast, useConfirm } from '@/components';
import { api } from '@/lib/api';
import { useOutbox } from '@/lib/outbox';
import { setPreferences } from '@/lib/preferences';
import { endSession } from '@/lib/session';

/** Forgets the account on this device, and goes Home. */
export async function leaveAccount() {
  setPreferences({ welcomed: true });
  router.dismissTo('/');
  await endSession();
}

export function useSignOut() {
  const { t } = useTranslation('accounts');
  const confirm = useConfirm();
  const unsent = useOutbox().length;
  return async () => {
    const text = unsent ? t('signOut.unsent', { count: unsent }) : t('signOut.text');
    const question = {
      title: t('signOut.title'),
      text,
      action: t('signOut.action'),
      danger: unsent > 0,
      icon: 'log-out',
    };
    if (!(await confirm(question))) return;
    // The request takes its token at once. Someone who must clear this phone cannot wait for a signal.
    api.logout().catch(() => toast(t('signOut.offline'), 'attention'));
    await leaveAccount();
  };
}
