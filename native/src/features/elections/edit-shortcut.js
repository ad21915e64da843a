import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useSession } from '@/lib/session';

/** Takes an administrator from a public screen to where its facts are edited. */
export function EditShortcut({ href }) {
  const { t } = useTranslation('elections');
  const { user } = useSession();
  return user?.roles.includes('admin') ? <IconButton icon="edit-2" label={t('edit')} href={href} /> : null;
}
