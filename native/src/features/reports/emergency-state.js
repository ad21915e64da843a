import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, toast, useConfirm } from '@/components';
import { showFailure } from '@/components/show-failure';
import { formatTime } from '@/lib/format';
import { currentPosition } from '@/lib/location';
import { sendOrQueue } from '@/lib/outbox';
import { useAction } from '@/lib/query';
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

function HandBack({ reportId }) {
  const { t } = useTranslation('reports');
  const confirm = useConfirm();
  const handBack = useAction('handBackEmergency', { onError: showFailure });
  const words = (part) => t(`emergency.handBack.${part}`);

  async function ask() {
    if (await confirm({ title: words('title'), text: words('text'), action: words('action'), danger: true }))
      handBack.mutate({ reportId });
  }

  return (
    <Button
      variant="secondary"
      icon="rotate-ccw"
      label={words('label')}
      busy={handBack.isPending}
      onPress={ask}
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
      {report.viewer.mayHandBack && <HandBack reportId={report.id} />}
      {isSender && !report.takenAt && <CallLead teamId={report.teamId} />}
      {isSender && report.lat === null && <AddPosition reportId={report.id} />}
    </>
  );
}
