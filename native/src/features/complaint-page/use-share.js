import { useTranslation } from 'react-i18next';
import { toast } from '@/components';
import { shareLink } from '@/lib/share';

export function useShare({ id, title }) {
  const { t } = useTranslation('complaints');
  return async () => {
    if ((await shareLink({ path: `/p/${id}`, title })) === 'copied') toast(t('share.copied'));
  };
}
