import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from './badges';
import { Button, IconButton } from './button';
import { ChipGroup } from './chips';
import { Field } from './fields/field';
import { Sheet } from './sheet';

/** Opens a list's filters. `groups` is `{ name: { label, options, hint } }`, and `count` says how many are set. */
export function FilterButton({ groups, values, count, onChange, onClear, children }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const footer = (
    <View className="flex-row gap-2">
      {count > 0 && <Button variant="secondary" label={t('filters.clear')} onPress={onClear} />}
      <Button className="flex-1" label={t('filters.apply')} onPress={close} />
    </View>
  );
  return (
    <View>
      <IconButton
        icon="sliders"
        label={t(count ? 'filters.titleCounted' : 'filters.title', { count })}
        onPress={() => setOpen(true)}
      />
      <View pointerEvents="none" className="absolute end-0 top-0">
        <CountBadge count={count} />
      </View>
      <Sheet open={open} onClose={close} title={t('filters.title')} footer={footer}>
        {Object.entries(groups).map(([name, { label, options, hint }]) => (
          <Field key={name} label={label} hint={hint}>
            <ChipGroup
              label={label}
              options={options}
              value={values[name]}
              onChange={(value) => onChange({ [name]: value })}
            />
          </Field>
        ))}
        {children}
      </Sheet>
    </View>
  );
}
