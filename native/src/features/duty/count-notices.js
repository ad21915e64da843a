import { useTranslation } from 'react-i18next';
import { Button, Callout, toast } from '@/components';
import { Notice } from '@/components/one-notice';
import { PendingPhotos } from '@/features/outbox/pending-photos';
import { useShell } from '@/lib/query';
import { composeMessage, copyText } from '@/lib/share';
import { countAsText } from './count/as-text';
import { countsOf, hrefAt } from './use-post';
import { statusOfCount } from './use-steps';

function Unsent({ post, ballot, count }) {
  const { t } = useTranslation('counts');
  const lead = useShell('teams').data?.items.find(({ id }) => id === post.teamId)?.lead;
  const body = countAsText(t, post, ballot, count);
  const copy = () => copyText(body).then(() => toast(t('mine.copied')));
  const text = async () => (await composeMessage({ phone: lead?.phone, body })) || copy();
  return (
    <Callout tone="attention" role="status" title={t('mine.waiting')} text={t('mine.waitingText')}>
      {lead?.phone ? (
        <Button small icon="message-square" label={t('mine.text', { name: lead.name })} onPress={text} />
      ) : null}
      <Button small variant="secondary" icon="copy" label={t('mine.copy')} onPress={copy} />
    </Callout>
  );
}

function CountNotice({ post, ballot, count }) {
  const { t } = useTranslation('counts');
  const status = statusOfCount(count);
  if (['waiting', 'refused'].includes(status))
    return (
      <Notice kind="unsentCount">
        <Unsent {...{ post, ballot, count }} />
      </Notice>
    );
  return (
    <>
      {status === 'questioned' && (
        <Notice kind="questionedCount">
          <Callout
            tone="danger"
            role="status"
            title={t('mine.questioned')}
            text={count.isDisputed ? t('mine.disputed') : (count.note ?? t('mine.faulty'))}
          >
            <Button
              small
              variant="secondary"
              label={t('mine.check')}
              href={hrefAt(post, 'count', { raceId: ballot.id, booth: count.booth ?? 0 })}
            />
          </Callout>
        </Notice>
      )}
      <PendingPhotos recordId={count.id} />
    </>
  );
}

function NextBooth({ post, ballot }) {
  const { t } = useTranslation('counts');
  const counted = countsOf(post, ballot).map((count) => count.booth);
  const booths = Array.from({ length: post.station.booths }, (_, index) => index + 1);
  const booth =
    counted.length > 0 && counted.every(Boolean) && booths.find((each) => !counted.includes(each));
  if (!booth) return null;
  return (
    <Button
      icon="camera"
      label={t('mine.another')}
      href={hrefAt(post, 'count', { raceId: ballot.id, booth })}
    />
  );
}

/** What a member still has to know or do about their counts. */
export const CountNotices = ({ post }) =>
  post.ballots.flatMap((ballot) => [
    ...countsOf(post, ballot).map((count) => <CountNotice key={count.id} {...{ post, ballot, count }} />),
    <NextBooth key={ballot.id} post={post} ballot={ballot} />,
  ]);
