import { LONGEST_REASON, REPORT_REASONS } from '@election-platform/contract/moderation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, Photo, SubmitButton, TextField, toast } from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { outcomeText } from './outcome';

const WHOLE = 'whole';

/** A form about the content as a whole, or one of its photos. */
function ContentForm({ call, name, defaults, content, photoUrls, onDone, children }) {
  const { t } = useTranslation('moderation');
  const subjectOf = (part) =>
    part === WHOLE ? content : { kind: 'photo', subjectId: part.split('/').pop() };
  const form = useCallForm(call, {
    defaultValues: { part: WHOLE, ...defaults },
    toInput: ({ part, ...values }) => ({ ...values, ...subjectOf(part) }),
  });
  const part = useWatch({ control: form.control, name: 'part' });
  const action = useAction(call);
  const send = form.submit(async (input) => {
    const reply = await action.mutateAsync(input);
    onDone();
    toast(outcomeText(t, name, reply));
  });
  const parts = [
    { value: WHOLE, label: t('part.whole') },
    ...photoUrls.map((value, index) => ({ value, label: t('part.photo', { number: index + 1 }) })),
  ];
  return (
    <>
      {photoUrls.length > 0 && (
        <ChoiceField control={form.control} name="part" label={t('part.label')} options={parts} />
      )}
      {part !== WHOLE && <Photo small url={part} size={76} label={t('kinds.photo')} />}
      {children(form.control)}
      <SubmitButton form={form} label={t(`${name}.action`)} onPress={send} />
    </>
  );
}

export function ReportForm(props) {
  const { t } = useTranslation('moderation');
  const reasons = REPORT_REASONS.map((value) => ({ value, label: t(`reasons.${value}`) }));
  return (
    <ContentForm {...props} call="reportContent" name="report" defaults={{ reason: null, note: '' }}>
      {(control) => (
        <>
          <ChoiceField
            control={control}
            name="reason"
            layout="list"
            label={t('report.reason')}
            options={reasons}
          />
          <TextField
            control={control}
            name="note"
            multiline
            maxLength={LONGEST_REASON}
            label={t('report.note')}
          />
        </>
      )}
    </ContentForm>
  );
}

export function HideForm(props) {
  const { t } = useTranslation('moderation');
  return (
    <ContentForm {...props} call="moderateContent" name="hide" defaults={{ decision: 'hide', reason: '' }}>
      {(control) => (
        <TextField
          control={control}
          name="reason"
          multiline
          maxLength={LONGEST_REASON}
          label={t('hide.reason')}
        />
      )}
    </ContentForm>
  );
}
