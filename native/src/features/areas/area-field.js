import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, PickerBox, useField } from '@/components';
import { ChosenChips, toggled } from '@/components/chips';
import { useSession } from '@/lib/session';
import { AreaPicker } from './area-picker';

export function AreaField({ control, name, label, hint, known = [], multiple, allowNone, onPick }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { value, onChange, error } = useField({ control, name });
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState([]);

  const home = { id: user?.constituencyId, name: user?.constituencyName };
  const named = [...picked, ...known, home, ...(user?.otherConstituencies ?? [])];
  const nameOf = (id) => named.find((area) => area?.id === id)?.name ?? t('areas.chosen');
  const ids = [value].flat().filter(Boolean);

  function pick(area) {
    if (area) setPicked([...picked, area]);
    onChange(multiple ? toggled(ids, area.id) : (area?.id ?? null));
    onPick?.(area);
  }

  const several = ids.length > 0 && t('areas.count', { count: ids.length });
  const one = value ? nameOf(value) : allowNone && value === null && t('areas.notListed');
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerBox
        label={label}
        text={multiple ? several : one}
        placeholder={t('areas.choose')}
        error={error}
        onPress={() => setOpen(true)}
      />
      {multiple && ids.length > 0 && (
        <ChosenChips
          {...{ ids, nameOf, onChange }}
          removeLabel={(chosen) => t('areas.remove', { name: chosen })}
        />
      )}
      <AreaPicker
        open={open}
        onClose={() => setOpen(false)}
        onPick={pick}
        title={label}
        selected={ids}
        multiple={multiple}
        allowNone={allowNone}
      />
    </Field>
  );
}
