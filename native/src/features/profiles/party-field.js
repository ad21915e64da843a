import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceRow,
  Field,
  MenuGroup,
  PickerBox,
  QueryState,
  SearchField,
  Sheet,
  useField,
} from '@/components';
import { useCall } from '@/lib/query';

export function PartyField({ control, name, partyName }) {
  const { t } = useTranslation('profiles');
  const { value, onChange, error } = useField({ control, name });
  const [open, setOpen] = useState(false);
  const [q, setSearch] = useState('');
  const [shownName, setShownName] = useState(partyName);
  const parties = useCall('listParties', { q: q || undefined, limit: 30 }, { enabled: open });

  function pick(party) {
    onChange(party.id);
    setShownName(party.name);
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
      <Sheet open={open} onClose={() => setOpen(false)} title={t('party')}>
        <SearchField label={t('search')} initial={q} onSearch={setSearch} />
        <QueryState query={parties}>
          {({ items }) => (
            <MenuGroup>
              {[{ id: null, name: t('noParty') }, ...items].map((party) => (
                <ChoiceRow
                  key={String(party.id)}
                  label={party.name}
                  checked={party.id === value}
                  onPress={() => pick(party)}
                />
              ))}
            </MenuGroup>
          )}
        </QueryState>
      </Sheet>
    </Field>
  );
}
