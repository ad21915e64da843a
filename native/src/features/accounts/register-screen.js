import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { startSession } from '@/lib/session';
import { AccountForm } from './account-form';
import { useReturn } from './use-return';

export function RegisterScreen() {
  const { t } = useTranslation('accounts');
  const switchTo = useReturn();
  return (
    <AccountForm title={t('register.title')} action={t('register.action')} onSession={startSession}>
      <Button small variant="quiet" label={t('register.haveOne')} onPress={() => switchTo('/sign-in')} />
    </AccountForm>
  );
}
