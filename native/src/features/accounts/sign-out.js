import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';
import { useOutbox } from '@/lib/outbox';
import { setPreferences } from '@/lib/preferences';
import { signOut } from '@/lib/session/sign-outs';

/** Forgets the account on this device, and goes Home. */
export async function leaveAccount() {
  setPreferences({ welcomed: true });
  router.dismissTo('/');
  await signOut();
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
    if (await confirm(question)) await leaveAccount();
  };
}
