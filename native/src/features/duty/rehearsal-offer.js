import { useTranslation } from 'react-i18next';
import { Button, Callout } from '@/components';
import { Notice } from '@/components/one-notice';
import { hrefAt } from './use-post';

/** A rehearsal is entered only on purpose, so a phone that missed its end still opens on the real day. */
export function RehearsalOffer({ post }) {
  const { t } = useTranslation('polling');
  if (post.rehearsalId || !post.duty.rehearsalId) return null;
  return (
    <Notice kind="rehearsal">
      <Callout title={t('rehearsal.open')}>
        <Button
          small
          variant="secondary"
          icon="repeat"
          className="self-start"
          label={t('rehearsal.join')}
          href={hrefAt(post, 'duty', { rehearsal: 'true' })}
        />
      </Callout>
    </Notice>
  );
}
