import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/session';
import { useConfirm } from './confirm';
import { DetailPane } from './panes';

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

/** Beside a list, a form is replaced or closed with no navigation to prevent. */
function useGuardedPane(isGuarded, mayLeave) {
  const setMayLeave = use(DetailPane)?.setMayLeave;
  const latest = useRef(mayLeave);
  useEffect(() => {
    latest.current = mayLeave;
  });
  useEffect(() => {
    if (!isGuarded || !setMayLeave) return undefined;
    setMayLeave(() => () => latest.current());
    return () => setMayLeave(null);
  }, [isGuarded, setMayLeave]);
}

export function useConfirmExit(dirty, words) {
  const { user } = useSession();
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard(words);
  const allowed = useRef(false);
  const isGuarded = Boolean(dirty && user);
  const mayLeave = async () => allowed.current || mayDiscard();

  usePreventRemove(isGuarded, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useGuardedPane(isGuarded, mayLeave);

  return () => {
    allowed.current = true;
  };
}
