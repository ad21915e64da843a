import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, PickerBox, SearchSheet, useField } from '@/components';
import { ChosenChips, toggled } from '@/components/chips';

/** Searches the caller's branch. `onPick` gets a member, or null for the choice that `noneLabel` names. */
export function MemberSheet({
  teamId,
  joinedOnly,
  outsideOf,
  freeFor,
  selected,
  multiple,
  noneLabel,
  onPick,
  ...sheet
}) {
  const { t } = useTranslation('teams');
  function pick(member) {
    if (!multiple) sheet.onClose();
    onPick(member);
  }
  const rowOf = (member) => ({
    role: multiple ? 'checkbox' : 'radio',
    label: member.name,
    hint: [
      member.areaName,
      member.status === 'pending' && t('notJoined'),
      t('openTasks', { count: member.openTasks }),
    ]
      .filter(Boolean)
      .join(' · '),
    checked: [selected].flat().includes(member.id),
  });
  const none = noneLabel && <Button variant="secondary" label={noneLabel} onPress={() => pick(null)} />;
  return (
    <SearchSheet
      call="listMembers"
      input={{ teamId, outsideOf, freeFor, ...(joinedOnly && { status: 'active' }) }}
      searchLabel={t('search')}
      empty={{ icon: 'users', title: t(joinedOnly ? 'nobodyJoined' : 'empty') }}
      footer={multiple ? <Button label={t('common:done')} onPress={sheet.onClose} /> : none}
      rowOf={rowOf}
      onPick={pick}
      {...sheet}
    />
  );
}

/** A field whose value is a member's id, or a list of them with `multiple`. `known` names the starting value. */
export function MemberPicker({ control, name, label, hint, known = [], onPick, ...sheet }) {
  const { t } = useTranslation('teams');
  const { value, onChange, error } = useField({ control, name });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState([]);
  const nameOf = (id) =>
    [...picked, ...known].find((member) => member.id === id)?.name ?? t('chosen', { count: 1 });
  const ids = [value].flat().filter(Boolean);
  const several = sheet.multiple && ids.length > 1;

  function pick(member) {
    if (member) setPicked([...picked, member]);
    onChange(sheet.multiple ? toggled(ids, member.id) : (member?.id ?? null));
    onPick?.(member);
  }

  const one = ids.length ? nameOf(ids[0]) : sheet.noneLabel;
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        text={several ? t('chosen', { count: ids.length }) : one}
        placeholder={t('chooseMember')}
        error={error}
        onPress={() => setOpen(true)}
      />
      {several && (
        <ChosenChips
          {...{ ids, nameOf, onChange }}
          removeLabel={(chosen) => t('unchoose', { name: chosen })}
        />
      )}
      <MemberSheet
        {...sheet}
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        selected={ids}
        onPick={pick}
      />
    </Field>
  );
}
