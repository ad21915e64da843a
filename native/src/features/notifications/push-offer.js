import { useTranslation } from 'react-i18next';
import { Button, Callout } from '@/components';
import { usePushStatus } from './use-push-status';

/** Offers to turn pushes on, on a phone that could have them and does not. */
export function PushOffer() {
  const { t } = useTranslation('notifications');
  const { status, enable } = usePushStatus();
  if (status !== 'off' && status !== 'blocked') return null;
  return (
    <Callout title={t('offer.title')} text={t('offer.text')}>
      <Button small variant="secondary" icon="bell" label={t(`offer.${status}`)} onPress={enable} />
    </Callout>
  );
}
