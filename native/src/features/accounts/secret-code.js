import { useTranslation } from 'react-i18next';
import { Button, Card, Text, toast } from '@/components';
import { copyText } from '@/lib/share';

/** A code that is shown once. */
export function SecretCode({ code, text }) {
  const { t } = useTranslation('accounts');
  return (
    <Card className="gap-3">
      <Text selectable variant="title" testID="secret-code" className="pt-2 text-center tracking-wider">
        {code}
      </Text>
      <Text tone="muted" className="text-center">
        {text}
      </Text>
      <Button
        small
        variant="secondary"
        icon="copy"
        label={t('code.copy')}
        onPress={() => copyText(code).then((copied) => copied && toast(t('code.copied')))}
      />
    </Card>
  );
}
