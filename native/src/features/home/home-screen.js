import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { useShowsWelcome } from '@/features/accounts/use-shows-welcome';
import { WelcomeScreen } from '@/features/accounts/welcome-screen';

export function HomeScreen() {
  const { t } = useTranslation('home');
  return useShowsWelcome() ? <WelcomeScreen /> : <Screen title={t('tabs.home')} back={false} />;
}
