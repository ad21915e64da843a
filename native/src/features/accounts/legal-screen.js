import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text } from '@/components';

function LegalScreen({ page }) {
  const { t } = useTranslation('accounts');
  return (
    <Screen title={t(`${page}.title`)}>
      {Object.entries(t(`${page}.sections`, { returnObjects: true })).map(([key, { title, text }]) => (
        <Card key={key}>
          <Text variant="strong" level={2}>
            {title}
          </Text>
          <Text>{text}</Text>
        </Card>
      ))}
      <Button variant="quiet" label={t('home:menu.about')} href="/about" />
    </Screen>
  );
}

export const TermsScreen = () => <LegalScreen page="terms" />;
export const PrivacyScreen = () => <LegalScreen page="privacy" />;
