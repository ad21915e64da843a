import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, PickerBox, SearchSheet, useField } from '@/components';

export function PartyField({ control, name, partyName }) {
  const { t } = useTranslation('profiles');
  const { value, onChange, error } = useField({ control, name });
  const [open, setOpen] = useState(false);
  const [shownName, setShownName] = useState(partyName);

  function pick(party) {
    onChange(party?.id ?? null);
    setShownName(party?.name);
    setOpen(false);
  }

  return (
    <Field label={t('party')} error={error}>
      <PickerBox
        label={t('party')}
        text={shownName ?? t('noParty')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <SearchSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('party')}
        call="listParties"
        searchLabel={t('search')}
        empty={{ icon: 'users', title: t('parties.none') }}
        rowOf={(party) => ({ label: party.name, checked: party.id === value })}
        onPick={pick}
        footer={<Button variant="secondary" label={t('noParty')} onPress={() => pick(null)} />}
      />
    </Field>
  );
}
