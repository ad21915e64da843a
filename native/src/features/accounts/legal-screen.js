import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text } from '@/components';
import { useCall } from '@/lib/query';

function Clause({ title, text, children }) {
  return (
    <Card>
      <Text variant="strong" level={2}>
        {title}
      </Text>
      <Text>{text}</Text>
      {children}
    </Card>
  );
}

function LegalScreen({ page }) {
  const { t } = useTranslation('accounts');
  const { name, contact, url } = useCall('getOperator').data ?? {};
  return (
    <Screen title={t(`${page}.title`)}>
      {name && (
        <Clause title={t('operator.title')} text={t('operator.text', { name })}>
          <Text selectable variant="label">
            {contact ?? url ?? t('operator.noContact')}
          </Text>
        </Clause>
      )}
      {Object.entries(t(`${page}.sections`, { returnObjects: true })).map(([key, clause]) => (
        <Clause key={key} {...clause} />
      ))}
      <Button variant="quiet" label={t('home:menu.about')} href="/about" />
    </Screen>
  );
}

export const TermsScreen = () => <LegalScreen page="terms" />;
export const PrivacyScreen = () => <LegalScreen page="privacy" />;
