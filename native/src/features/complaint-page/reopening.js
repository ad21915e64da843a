import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout } from '@/components';
import { formatDateTime } from '@/lib/format';
import { StatementSheet, useIsQueued } from './statement-sheet';

const EXPLAINED = ['already_reopened', 'reopen_too_late'];

export function Reopening({ complaint: { id, viewer } }) {
  const { t } = useTranslation('complaints');
  const [open, setOpen] = useState(false);
  const queued = useIsQueued('reopen', id);
  const { reopenBlocker, reopenUntil } = viewer;
  if (reopenBlocker && !EXPLAINED.includes(reopenBlocker)) return null;
  const deadline = reopenUntil && formatDateTime(reopenUntil);
  return (
    <Callout title={t('reopen.title')} text={t(`reopen.${reopenBlocker ?? 'until'}`, { deadline })}>
      {!reopenBlocker && (
        <Button
          small
          variant="secondary"
          icon="rotate-ccw"
          className="self-start"
          label={t('reopen.action')}
          disabled={queued}
          reason={t('statement.queued')}
          onPress={() => setOpen(true)}
        />
      )}
      <StatementSheet action="reopen" complaintId={id} open={open} onClose={() => setOpen(false)} />
    </Callout>
  );
}
