import { useTranslation } from 'react-i18next';
import { IconButton, toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { useAction } from '@/lib/query';
import { ContentMenu } from '@/features/moderation/content-menu';
import { useShare } from './use-share';

export function HeaderActions({ complaint: { id, title, photoUrls, hiddenReason, viewer } }) {
  const { t } = useTranslation('complaints');
  const mute = useAction('muteComplaint', { onError: showFailure });
  const { muted } = viewer;
  const share = useShare({ id, title });

  const toggleMute = () =>
    mute.mutate(
      { complaintId: id, muted: !muted },
      { onSuccess: () => toast(t(muted ? 'mute.resumed' : 'mute.muted')) },
    );

  return (
    <>
      {(viewer.isAuthor || viewer.supported) && (
        <IconButton
          icon={muted ? 'bell-off' : 'bell'}
          label={t(muted ? 'mute.resume' : 'mute.action')}
          disabled={mute.isPending}
          onPress={toggleMute}
        />
      )}
      {!hiddenReason && <IconButton icon="share-2" label={t('share.action')} onPress={share} />}
      <ContentMenu kind="complaint" id={id} photoUrls={photoUrls} own={viewer.isAuthor} />
    </>
  );
}
