import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, Field, MenuGroup, PagedList, PickerBox, Sheet } from '@/components';
import { formatDay } from '@/lib/format';
import { useCall, usePagedCall } from '@/lib/query';

/** Chooses an election by id. `noneLabel` offers a choice of none, and `accepts(election)` narrows the list. */
export function ElectionPicker({ label, hint, error, value, onChange, noneLabel, accepts = () => true }) {
  const { t } = useTranslation('admin');
  const [open, setOpen] = useState(false);
  const elections = usePagedCall('listElections');
  const listed = elections.items?.filter(accepts) ?? [];
  const known = listed.find(({ id }) => id === value);
  const fetched = useCall(
    'getElection',
    { electionId: value },
    { enabled: Boolean(value && elections.data && !known) },
  );

  function choice({ id, title, date }) {
    function choose() {
      setOpen(false);
      onChange(id);
    }
    return (
      <MenuGroup>
        <ChoiceRow
          label={title}
          hint={date && formatDay(date)}
          checked={id === (value ?? null)}
          onPress={choose}
        />
      </MenuGroup>
    );
  }

  const text = value ? (known ?? fetched.data)?.title : noneLabel;
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        text={text}
        placeholder={t('election.choose')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label} scroll={false}>
        <PagedList
          query={elections}
          items={noneLabel ? [{ id: null, title: noneLabel }, ...listed] : listed}
          renderItem={({ item }) => choice(item)}
          empty={{ title: t('election.noneToChoose') }}
        />
      </Sheet>
    </Field>
  );
}
