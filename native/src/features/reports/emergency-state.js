import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, toast } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatTime } from '@/lib/format';
import { currentPosition } from '@/lib/location';
import { sendOrQueue } from '@/lib/outbox';
import { CallLead } from './call-lead';

function AddPosition({ reportId }) {
  const { t } = useTranslation('reports');
  const [busy, setBusy] = useState(false);

  async function add() {
    const position = await currentPosition();
    if (!position) return toast(t('emergency.noPosition'), 'danger');
    const { queued } = await sendOrQueue(
      'locateReport',
      { reportId, ...position },
      { urgent: true, label: t('emergency.position') },
    );
    return queued && toast(t('emergency.positionQueued'));
  }

  function press() {
    setBusy(true);
    add()
      .catch(showFailure)
      .finally(() => setBusy(false));
  }

  return (
    <Button
      variant="secondary"
      icon="map-pin"
      label={t('common:location.label')}
      busy={busy}
      onPress={press}
    />
  );
}

/** Where an emergency that reached the server stands, in words for its sender or for those above. */
export function EmergencyState({ report }) {
  const { t } = useTranslation('reports');
  const { isSender } = report.viewer;
  const state = isSender ? 'emergency.received' : 'emergency.waiting';
  return (
    <>
      {report.takenAt ? (
        <Callout
          role="status"
          tone="positive"
          title={t('emergency.taken', { name: report.takenByName ?? t('formerUser') })}
          text={t('emergency.takenAt', { time: formatTime(report.takenAt) })}
        />
      ) : (
        <Callout
          role="status"
          tone={isSender ? 'attention' : 'danger'}
          title={t(`${state}.title`)}
          text={t(`${state}.text`)}
        />
      )}
      {isSender && !report.takenAt && <CallLead teamId={report.teamId} />}
      {isSender && report.lat === null && <AddPosition reportId={report.id} />}
    </>
  );
}
