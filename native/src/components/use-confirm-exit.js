import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/session';
import { useConfirm } from './confirm';

/** Gives a function that asks whether what was typed may be lost. */
export function useMayDiscard(words) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const question = {
    title: t('leave.title'),
    text: t('leave.text'),
    action: t('leave.action'),
    cancel: t('leave.stay'),
  };
  return () => confirm({ ...question, ...words, danger: true });
}

export function useConfirmExit(dirty, words) {
  const { user } = useSession();
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard(words);
  const allowed = useRef(false);

  usePreventRemove(Boolean(dirty && user), async ({ data }) => {
    if (allowed.current || (await mayDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    allowed.current = true;
  };
}
