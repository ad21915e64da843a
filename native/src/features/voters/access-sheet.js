import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, Field, PickerBox, Sheet, SubmitButton, useField } from '@/components';
import { toggled } from '@/components/chips';
import { useCallForm } from '@/lib/form';
import { useAction } from '@/lib/query';
import { GroupSheet } from './group-sheet';

function GroupsField({ control, name, by }) {
  const { t } = useTranslation('voters');
  const { value, onChange, error } = useField({ control, name });
  const [isOpen, setOpen] = useState(false);
  const label = t(`groups.${by}.title`);
  const close = () => setOpen(false);
  return (
    <Field label={label} error={error}>
      <PickerBox
        label={label}
        text={value.join(', ')}
        placeholder={t('access.noneChosen')}
        error={error}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <GroupSheet
          by={by}
          chosen={value}
          onPick={(picked) => onChange(toggled(value, picked))}
          onClose={close}
          footer={<Button label={t('common:done')} onPress={close} />}
        />
      )}
    </Field>
  );
}

export function AccessSheet({
  member: { id: memberId, name, opens = 'part', blocks = [], stations = [] },
  onClose,
}) {
  const { t } = useTranslation('voters');
  const form = useCallForm('setVoterAccess', { defaultValues: { memberId, opens, blocks, stations } });
  const { control } = form;
  const isPart = useWatch({ control, name: 'opens' }) === 'part';
  const save = useAction('setVoterAccess', { onSuccess: onClose });
  const footer = (
    <SubmitButton
      form={form}
      label={t('access.save')}
      onPress={form.submit((input) => save.mutateAsync(input))}
    />
  );
  return (
    <Sheet open onClose={onClose} title={name} footer={footer}>
      <ChoiceField
        control={control}
        name="opens"
        layout="list"
        label={t('access.sees')}
        options={['part', 'whole', 'nothing'].map((value) => ({ value, label: t(`access.opens.${value}`) }))}
      />
      {isPart && <GroupsField control={control} name="blocks" by="block" />}
      {isPart && <GroupsField control={control} name="stations" by="station" />}
    </Sheet>
  );
}
