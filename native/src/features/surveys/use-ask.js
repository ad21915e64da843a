import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components';

/** Gives a function that asks the question whose title, text and action are under one key of the surveys' strings. */
export function useAsk() {
  const { t } = useTranslation('surveys');
  const confirm = useConfirm();
  return (words, look) =>
    confirm({ title: t(`${words}.title`), text: t(`${words}.text`), action: t(`${words}.action`), ...look });
}
