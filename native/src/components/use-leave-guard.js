import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/session';
import { useConfirm } from './confirm';

export function useLeaveGuard(dirty, words) {
  const { t } = useTranslation();
  const { user } = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(Boolean(dirty && user), async ({ data }) => {
    const question = {
      title: t('leave.title'),
      text: t('leave.text'),
      action: t('leave.action'),
      cancel: t('leave.stay'),
    };
    if (allowed.current || (await confirm({ ...question, ...words, danger: true })))
      navigation.dispatch(data.action);
  });

  return () => {
    allowed.current = true;
  };
}
