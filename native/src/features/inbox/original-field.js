import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, PickerBox, SearchSheet, useField } from '@/components';

/** Chooses the complaint that `items` repeat. */
export function OriginalField({ control, office, items, title }) {
  const { t } = useTranslation('inbox');
  const { value, onChange, error } = useField({ control, name: 'duplicateOfId' });
  const [open, setOpen] = useState(false);
  const [shownTitle, setShownTitle] = useState(title);
  const label = t('form.original');

  function pick(original) {
    setOpen(false);
    setShownTitle(original.title);
    onChange(original.id);
  }

  function rowOf(other) {
    const disabled = other.isDuplicate || items.some(({ id }) => id === other.id);
    const hint = disabled ? t('form.notAnOriginal') : t('row.supports', { count: other.supportCount });
    return { label: other.title, hint, disabled, checked: other.id === value };
  }

  return (
    <Field label={label} error={error}>
      <PickerBox
        label={label}
        text={shownTitle}
        placeholder={t('form.chooseOriginal')}
        error={error}
        onPress={() => setOpen(true)}
      />
      <SearchSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        call="listInbox"
        input={{ profileId: office.profileId, constituencyId: items[0].constituencyId, sort: 'supported' }}
        searchLabel={t('search')}
        rowOf={rowOf}
        onPick={pick}
      />
    </Field>
  );
}
