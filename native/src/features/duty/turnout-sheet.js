import { useTranslation } from 'react-i18next';
import { NumberField, Sheet, SubmitButton } from '@/components';
import { useCallForm } from '@/lib/form';
import { RehearsalMark } from './marks';
import { sendFrom } from './use-post';

export function TurnoutSheet({ post, onClose }) {
  const { t } = useTranslation('polling');
  const form = useCallForm('reportTurnout', { defaultValues: { stationId: post.station.id, voters: '' } });
  const send = form.submit((input) =>
    sendFrom(post, 'reportTurnout', input, { summary: String(input.voters) }).then(onClose),
  );
  return (
    <Sheet
      open
      title={t('turnout.title')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('turnout.send')} onPress={send} />}
    >
      {post.rehearsalId && <RehearsalMark />}
      <NumberField
        control={form.control}
        name="voters"
        label={t('turnout.field')}
        hint={t('turnout.hint')}
        maxLength={7}
        autoFocus
      />
    </Sheet>
  );
}
