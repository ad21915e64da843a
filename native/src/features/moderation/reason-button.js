import { LONGEST_REASON } from '@election-platform/contract/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, SubmitButton, Text, TextField, toast } from '@/components';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { outcomeText } from './outcome';

function ReasonSheet({ name, call, input, defaults, variant, onClose, children }) {
  const { t } = useTranslation('moderation');
  const form = useCallForm(call, {
    defaultValues: { reason: '', ...defaults },
    toInput: (values) => ({ ...input, ...values }),
  });
  const action = useAction(call);
  const send = form.submit(async (values) => {
    const reply = await action.mutateAsync(values);
    onClose();
    toast(outcomeText(t, name, reply));
  });
  const footer = <SubmitButton form={form} label={t(`${name}.action`)} variant={variant} onPress={send} />;
  return (
    <Sheet open title={t(`${name}.title`)} onClose={onClose} footer={footer}>
      <Text className="px-1">{t(`${name}.text`)}</Text>
      <TextField
        control={form.control}
        name="reason"
        multiline
        maxLength={LONGEST_REASON}
        label={t(`${name}.reason`)}
      />
      {children?.(form.control)}
    </Sheet>
  );
}

/** A decision or appeal that needs a reason. Its words are under `name`, and `children` adds fields. */
export function ReasonButton({ icon, look = 'secondary', ...sheet }) {
  const { t } = useTranslation('moderation');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        className="grow"
        variant={look}
        icon={icon}
        label={t(`${sheet.name}.open`)}
        onPress={() => setOpen(true)}
      />
      {open && <ReasonSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
