import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Callout, Empty, Screen } from '@/components';
import { startSession } from '@/lib/session';
import { AccountForm } from './account-form';

async function enter(session) {
  await startSession(session);
  router.replace('/admin');
}

export function SetupScreen() {
  const { t } = useTranslation('accounts');
  const { code } = useLocalSearchParams();
  if (!code) {
    return (
      <Screen title={t('setup.title')}>
        <Empty icon="link" title={t('setup.noCode')} text={t('setup.noCodeText')} />
      </Screen>
    );
  }
  return (
    <AccountForm
      title={t('setup.title')}
      action={t('setup.action')}
      code={code}
      intro={<Callout text={t('setup.intro')} />}
      onSession={enter}
    />
  );
}
